import { createStore, type StoreApi } from 'zustand/vanilla';
import { takeTurns } from '@/library/storage/inTurn';
import { LocalNetworkDeniedError, type ListenRequest, type Listener, type SocketsPort } from '@/platform/sockets/port';
import { HttpServer } from './http/httpServer';
import { Inbox, type InboxServices } from './inbox';
import { Jobs } from './jobs';
import type { Offers } from './offers';
import { Outbox } from './outbox';
import { newPin, PinGate } from './pin';
import { route, type Site } from './routes';

/** Kept from session to session where it is free, so that the address can be bookmarked. */
const USUAL_PORT = 4725;
const LAST_PIN_PATH = 'transfer/last-pin';

export type Session =
  | { phase: 'idle' | 'offline' | 'denied' }
  | { phase: 'failed'; reason: string }
  | { phase: 'listening'; address: string; url: string; pin: string; wrongPins: number };

export interface TransferServices extends Omit<InboxServices, 'jobs'> {
  sockets: SocketsPort;
  offers: Offers;
  /** The computer's page. */
  page: string;
  /** A secure source, as is `newId`. */
  randomBytes(count: number): Uint8Array;
}

/** Wi-Fi transfer: at most one session at a time. */
export class Transfer {
  readonly session: StoreApi<Session> = createStore<Session>(() => ({ phase: 'idle' }));
  readonly jobs = new Jobs();
  private readonly inTurn = takeTurns();
  private running: { listener: Listener; server: HttpServer; inbox: Inbox } | null = null;

  constructor(private readonly services: TransferServices) {}

  /** Begins a session with a new PIN, in place of any that is running. */
  start(): Promise<void> {
    return this.inTurn(async () => {
      await this.end();
      this.session.setState(await this.listen().catch(sessionAfter), true);
    });
  }

  /** What was offered goes too, since the next session may be for someone else. */
  stop(): Promise<void> {
    return this.inTurn(async () => {
      await this.end();
      this.session.setState({ phase: 'idle' }, true);
      this.services.offers.withdrawAll();
    });
  }

  /** Brings the state in line with the network. A session ends with the address that it listens on. */
  checkNetwork(): Promise<void> {
    return this.inTurn(async () => {
      const session = this.session.getState();
      const address = await this.services.sockets.localAddress();
      const moved = session.phase === 'listening' && session.address !== address;
      if (moved) await this.end();
      if (address === null) this.session.setState({ phase: 'offline' }, true);
      else if (moved || session.phase === 'offline') this.session.setState({ phase: 'idle' }, true);
    }).catch((error) => void (this.running || this.session.setState(sessionAfter(error), true)));
  }

  cancelUpload(jobId: string): Promise<void> {
    return this.running?.inbox.cancel(jobId) ?? Promise.resolve();
  }

  private async end(): Promise<void> {
    const { running } = this;
    this.running = null;
    running?.server.closeAll();
    running?.listener.close();
    await running?.inbox.close();
  }

  private async nextPin(): Promise<string> {
    const { files, randomBytes } = this.services;
    const stored = await files.open(LAST_PIN_PATH);
    const pin = newPin(randomBytes, stored && new TextDecoder().decode(await stored.read(0, stored.size)));
    await files.write(LAST_PIN_PATH, new TextEncoder().encode(pin));
    return pin;
  }

  private async listen(): Promise<Session> {
    const { services, jobs } = this;
    const address = await services.sockets.localAddress();
    if (address === null) return { phase: 'offline' };
    const pin = await this.nextPin();
    const site: Site = {
      host: '',
      sessionId: services.newId(),
      page: services.page,
      gate: new PinGate(pin, (wrongPins) => this.session.setState({ wrongPins })),
      inbox: new Inbox({ ...services, jobs }),
      outbox: new Outbox({ offers: services.offers.state.getState, jobs, newId: services.newId }),
    };
    const server = new HttpServer((request) => route(site, request));
    const request: ListenRequest = {
      address,
      port: USUAL_PORT,
      onConnection: (connection) => server.accept(connection),
      onLost: () =>
        void this.inTurn(async () => {
          if (this.running?.server !== server) return;
          await this.end();
          this.session.setState({ phase: 'failed', reason: 'The session was cut off. Start it again.' }, true);
        }),
    };
    const listener = await services.sockets.listen(request).catch((error) => {
      // Asking twice would make Android's refusal permanent.
      if (error instanceof LocalNetworkDeniedError) throw error;
      return services.sockets.listen({ ...request, port: 0 });
    });
    site.host = `${address}:${listener.port}`;
    this.running = { listener, server, inbox: site.inbox };
    return { phase: 'listening', address, url: `http://${site.host}`, pin, wrongPins: 0 };
  }
}

function sessionAfter(error: unknown): Session {
  return error instanceof LocalNetworkDeniedError
    ? { phase: 'denied' }
    : { phase: 'failed', reason: (error as Error).message };
}
