import type { Connection } from '@/platform/sockets/port';
import { CONNECTION_LIMIT, CONNECTIONS_PER_PEER } from '../limits';
import { exchange, type Handler } from './exchange';

export class HttpServer {
  private readonly connections = new Set<Connection>();

  constructor(private readonly handle: Handler) {}

  accept(connection: Connection): void {
    const fromPeer = [...this.connections].filter(({ peer }) => peer === connection.peer).length;
    if (this.connections.size >= CONNECTION_LIMIT || fromPeer >= CONNECTIONS_PER_PEER) return connection.close();
    this.connections.add(connection);
    void exchange(connection, this.handle).then(() => this.connections.delete(connection));
  }

  closeAll(): void {
    for (const connection of this.connections) connection.close();
  }
}
