declare module 'gifenc' {
  interface FrameOptions {
    first: boolean;
    /** Red, green and blue of each entry. The first frame's is the global one, which later frames may leave out. */
    palette: number[][] | null;
    /** In milliseconds. */
    delay: number;
    transparent: boolean;
    transparentIndex: number;
    dispose: number;
  }

  export interface Encoder {
    writeHeader(): void;
    writeFrame(indices: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    /** A copy of what has been written since the last reset. */
    bytes(): Uint8Array;
    reset(): void;
  }

  export function GIFEncoder(options: { auto: false }): Encoder;
}
