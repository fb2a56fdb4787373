/** The server's own refusal, as opposed to a connection that failed. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly triesLeft?: number,
  ) {
    super(message);
  }
}

export type Api = <Answer>(method: string, path: string, init?: RequestInit) => Promise<Answer>;

export function apiWith(pin: string): Api {
  const session = document.documentElement.dataset.session!;
  return async (method, path, init) => {
    const headers = { ...init?.headers, 'X-Pin': pin, 'X-Session': session };
    const response = await fetch(`/api/${path}`, { ...init, method, headers });
    const answer = await response.json();
    if (!response.ok) throw new ApiError(response.status, answer.error, answer.triesLeft);
    return answer;
  };
}
