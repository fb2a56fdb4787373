/** The pictures that a correct player presents, in order, after the edit list. */
export interface FrameTable {
  /**
   * When each picture starts, then when the last one ends, in movie seconds: the container's clock after its edit
   * list, which the sound shares. The first need not be 0.
   */
  starts: Float64Array;
  /** Each picture's packet timestamp as the demuxer reports it, in seconds. */
  packetTimes: Float64Array;
}
