// A browser cannot listen, so the launcher does, and relays each connection. launcher/relay.mjs has the protocol.
import { listenError } from './listenError';
import type { Connection, SocketsPort } from './port';

const RELAY_PATH = '/transfer-relay';
const ID_BYTES = 4;

type Event =
  | { type: 'listening'; port: number }
  | { type: 'failed'; reason: string }
  | { type: 'opened'; id: number; peer: string }
  | { type: 'written' | 'ended' | 'closed'; id: number };

class RelayedConnection implements Connection {
  onRead?: (chunk: Uint8Array | null) => void;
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
      relay.binaryType = 'arraybuffer';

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
          case 'written':
            return connections.get(event.id)?.onWritten?.();
          case 'ended':
            return connections.get(event.id)?.onRead?.(null);
          case 'closed':
            connections.get(event.id)?.settle();
            connections.delete(event.id);
        }
      }

      relay.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
        if (typeof data === 'string') handle(JSON.parse(data));
        else connections.get(new DataView(data).getUint32(0))?.onRead?.(new Uint8Array(data, ID_BYTES));
      };
      relay.onclose = () => {
        reject(listenError('the launcher did not answer.'));
        if (listening) onLost();
        close();
      };
    }),
};
