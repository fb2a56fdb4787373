// A stand-in for react-native-tcp-socket's native module on Node's sockets, after its shipped Java.
import { EventEmitter } from 'node:events';
import { createServer } from 'node:net';

const READ_BYTES = 16384;
const events = new EventEmitter().setMaxListeners(0);
const handles = new Map();
let nextClientId = 1000;

function accept(serverId, socket) {
  const id = nextClientId++;
  handles.set(id, socket);
  events.emit('connection', { id: serverId, info: { id, connection: { remoteAddress: socket.remoteAddress } } });
  socket.on('data', (bytes) => {
    for (let start = 0; start < bytes.length; start += READ_BYTES)
      events.emit('data', { id, data: bytes.toString('base64', start, start + READ_BYTES) });
  });
  socket.on('end', () => events.emit('end', { id }));
  socket.on('error', (error) => events.emit('error', { id, error: error.message }));
  socket.on('close', () => events.emit('close', { id }));
}

export const TcpSockets = {
  listen(id, { host, port }) {
    const server = createServer({ allowHalfOpen: true }, (socket) => accept(id, socket));
    handles.set(id, server);
    server.on('error', (error) => events.emit('error', { id, error: error.message }));
    server.listen(port, host, () => {
      events.emit('listening', { id, connection: { localAddress: host, localPort: server.address().port } });
    });
  },
  write: (id, base64, msgId) =>
    handles.get(id).write(base64, 'base64', (error) => events.emit('written', { id, msgId, err: error?.message })),
  pause: (id) => handles.get(id).pause(),
  resume: (id) => handles.get(id).resume(),
  end: (id) => handles.get(id).destroy(),
  destroy: (id) => handles.get(id).destroy(),
  close: (id) => handles.get(id).close(),
};

export class NativeEventEmitter {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
}

/** What the system does when the app's process ends. */
export function closeAll() {
  for (const handle of handles.values()) (handle.destroy ?? handle.close).call(handle);
  handles.clear();
}
