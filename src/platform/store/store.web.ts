import type { StorePort } from './port';

export const store: StorePort = {
  freeNotice: 'The web version has no store, so Pro unlocks here at no charge.',
  price: async () => 'Free',
  buy: async () => ({ state: 'purchased', date: new Date().toISOString(), finish: async () => {} }),
  find: async () => null,
  restore: async () => null,
  listen() {},
};
