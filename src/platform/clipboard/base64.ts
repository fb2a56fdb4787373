export { fromBase64, toBase64 } from '@/notes/base64';
