// A browser cannot listen, so the launcher does, and relays each connection. launcher/relay.mjs has the protocol.
import { listenError } from './listenError';
import type { Connection, SocketsPort } from './port';

const RELAY_PATH = '/transfer-relay';
const ID_BYTES = 4;

type Event =
  | { type: 'listening'; port: number }
  | { type: 'failed'; reason: string }
  | { type: 'opened'; id: number; peer: string }
  | { type: 'arrived'; id: number; path: string }
  | { type: 'written' | 'ended' | 'closed'; id: number };

class RelayedConnection implements Connection {
  onRead?: (chunk: Promise<Uint8Array | null> | null) => void;
  onWritten?: (error?: Error) => void;
  private open = true;

  constructor(
    private readonly relay: WebSocket,
    private readonly id: number,
    readonly peer: string,
  ) {}

  read(): Promise<Uint8Array | null> {
    if (!this.open) return Promise.resolve(null);
    this.relay.send(JSON.stringify({ type: 'read', id: this.id }));
    return new Promise((resolve) => (this.onRead = resolve));
  }

  write(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      this.onWritten = (error) => (error ? reject(error) : resolve());
      if (!this.open) return this.settle();
      const message = new Uint8Array(ID_BYTES + bytes.length);
      new DataView(message.buffer).setUint32(0, this.id);
      message.set(bytes, ID_BYTES);
      this.relay.send(message);
    });
  }

  close(): void {
    if (this.open) this.relay.send(JSON.stringify({ type: 'close', id: this.id }));
    this.settle();
  }

  settle(): void {
    this.open = false;
    this.onRead?.(null);
    this.onWritten?.(new Error('The connection was closed.'));
  }
}

/** Null where that fails, which ends the connection as a dropped one would. */
async function fetchArrival(path: string): Promise<Uint8Array | null> {
  try {
    const response = await fetch(path, { cache: 'no-store' });
    return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
  } catch {
    return null;
  }
}

export const sockets: SocketsPort = {
  async localAddress() {
    try {
      const answer: { address: string | null } = await (await fetch(RELAY_PATH, { cache: 'no-store' })).json();
      return answer.address;
    } catch (cause) {
      throw new Error('A browser cannot receive files by itself. Run “frame-review” on this computer.', { cause });
    }
  },

  listen: ({ port, onConnection, onLost }) =>
    new Promise((resolve, reject) => {
      const relay = new WebSocket(`ws://${location.host}${RELAY_PATH}?port=${port}`);
      const connections = new Map<number, RelayedConnection>();
      let listening = false;

      function close(): void {
        listening = false;
        connections.forEach((connection) => connection.settle());
        relay.close();
      }

      function handle(event: Event): void {
        switch (event.type) {
          case 'listening':
            listening = true;
            return resolve({ port: event.port, close });
          case 'failed':
            return reject(listenError(event.reason));
          case 'opened':
            connections.set(event.id, new RelayedConnection(relay, event.id, event.peer));
            return onConnection(connections.get(event.id)!);
          case 'arrived': {
            // Fetched even for a connection that has closed, since the launcher keeps it until then.
            const chunk = fetchArrival(event.path);
            return connections.get(event.id)?.onRead?.(chunk);
          }
          case 'written':
            return connections.get(event.id)?.onWritten?.();
          case 'ended':
            return connections.get(event.id)?.onRead?.(null);
          case 'closed':
            connections.get(event.id)?.settle();
            connections.delete(event.id);
        }
      }

      relay.onmessage = ({ data }: MessageEvent<string>) => handle(JSON.parse(data));
      relay.onclose = () => {
        reject(listenError('the launcher did not answer.'));
        if (listening) onLost();
        close();
      };
    }),
};
