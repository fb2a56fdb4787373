import { buf as crc32 } from 'crc-32';

export function expectSame(actual: unknown, expected: unknown) {
  const [got, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (got !== wanted) throw new Error(`Expected ${wanted?.slice(0, 400)}, and got ${got?.slice(0, 400)}`);
}

/** Stands for many bytes in a result. */
export function digest({ buffer, byteOffset, byteLength }: ArrayBufferView) {
  if (byteLength === 0) throw new Error('Expected some bytes.');
  return `${byteLength} bytes, CRC ${crc32(new Uint8Array(buffer, byteOffset, byteLength))}`;
}

export async function refusalOf(work: () => unknown) {
  try {
    await work();
  } catch (error) {
    // A fault in the code is no refusal.
    if (error instanceof TypeError || error instanceof ReferenceError) throw error;
    return error.message;
  }
  throw new Error('Expected a refusal.');
}

export const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);
export const bytesOf = (text: string) => new TextEncoder().encode(text);
