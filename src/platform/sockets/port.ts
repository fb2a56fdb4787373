/** Received bytes. A phone keeps them as a string with a character for each, which native code converts in one call. */
export type Chunk = Uint8Array | string;

export interface Connection {
  /** The other end's IP address. */
  readonly peer: string;
  /** All that has arrived since the last read, or null once no more will. The sender waits while nobody reads. */
  read(): Promise<Chunk | null>;
  /** Resolves once the system has taken the bytes. Rejects when the connection is gone. One call at a time. */
  write(bytes: Uint8Array): Promise<void>;
  /** Settles a waiting `read` or `write`. */
  close(): void;
}

export interface Listener {
  readonly port: number;
  close(): void;
}

export interface ListenRequest {
  address: string;
  /** 0 takes any free port. */
  port: number;
  onConnection(connection: Connection): void;
  /** Listening has ended without `close`. */
  onLost(): void;
}

/** The system has refused the app access to the local network. */
export class LocalNetworkDeniedError extends Error {}

export interface SocketsPort {
  /** This device's IPv4 address on the local network, or null without one. Rejects when nothing here can listen. */
  localAddress(): Promise<string | null>;
  listen(request: ListenRequest): Promise<Listener>;
}
