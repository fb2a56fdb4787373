/** Functions that run elsewhere: in a worker, or on the other side of a WebView. */
export type Calls<T> = { [Name in keyof T]: (...args: never[]) => Promise<unknown> };

export interface Call {
  id: number;
  name: string;
  args: unknown[];
}

export type Reply = { id: number; result?: unknown } | { id: number; failure: string };

export type Line = (message: Call | Reply) => void;

/** Runs a call that came in, and sends its result or its error's message back. */
export async function answerCalls<T extends Calls<T>>(calls: T, { id, name, args }: Call, send: Line): Promise<void> {
  try {
    send({ id, result: await calls[name as keyof T](...(args as never[])) });
  } catch (error) {
    send({ id, failure: error instanceof Error ? error.message : String(error) });
  }
}

/** The calling end. Any number of calls may be under way. */
export class Remote<T extends Calls<T>> {
  private readonly waiting = new Map<number, { resolve(result: never): void; reject(error: Error): void }>();
  private lastId = 0;

  constructor(private readonly send: Line) {}

  call<Name extends keyof T & string>(name: Name, ...args: Parameters<T[Name]>): Promise<Awaited<ReturnType<T[Name]>>> {
    return new Promise((resolve, reject) => {
      const id = ++this.lastId;
      this.waiting.set(id, { resolve, reject });
      this.send({ id, name, args });
    });
  }

  receive(reply: Reply): void {
    const caller = this.waiting.get(reply.id);
    this.waiting.delete(reply.id);
    if ('failure' in reply) caller?.reject(new Error(reply.failure));
    else caller?.resolve(reply.result as never);
  }

  /** For when the other side is gone. */
  failAll(failure: string): void {
    for (const id of this.waiting.keys()) this.receive({ id, failure });
  }
}
