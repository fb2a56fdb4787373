/** Ends a request with this status. Its message is for the person at the computer. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    /** Further fields of the JSON answer. */
    readonly details: object = {},
  ) {
    super(message);
  }
}
