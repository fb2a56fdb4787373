/** The store's record of the Pro product. */
export interface ProPurchase {
  /** 'pending' waits for a payment or a parent's approval; 'revoked' was refunded. */
  state: 'purchased' | 'pending' | 'revoked';
  /** ISO 8601. */
  date: string;
  /** Tells the store that Pro was delivered. Google refunds a purchase that is not finished in three days. */
  finish(): Promise<void>;
}

/** Sells the one product. Calls reject with a message for the user. */
export interface StorePort {
  /** Where there is no store and Pro costs nothing, the sentence that says so. */
  readonly freeNotice: string | null;
  /** As the store writes it, in the user's currency. */
  price(): Promise<string>;
  /** Null when the user cancels. */
  buy(): Promise<ProPurchase | null>;
  /** Asks without prompting. An offline store may answer null for an owner too. */
  find(): Promise<ProPurchase | null>;
  /** Like `find`, but it may ask the user to sign in. */
  restore(): Promise<ProPurchase | null>;
  /** Reports purchases that change outside `buy`. Listening does not contact the store. */
  listen(listener: (purchase: ProPurchase) => void): void;
}
