export { demux as openContainer } from '@/platform/video/demuxer';
