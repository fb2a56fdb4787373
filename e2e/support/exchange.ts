import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

/** Sends text to a port on loopback, and gives all that comes back. */
export function exchange(port: number, sent: string): Promise<string> {
  const socket = connect(port, '127.0.0.1');
  socket.write(sent);
  return text(socket);
}
