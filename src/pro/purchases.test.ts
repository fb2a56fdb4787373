import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '@/library/settings';
import { store } from '@/platform/store/store.native';
import { aPurchase, emitError, emitPurchase, reset, shop, storeError } from '@/platform/store/testing/expoIap';
import { isLocked } from './gate';
import { buyPro, findPro, restorePro, watchPurchases } from './purchases';

jest.mock('expo-iap', () => jest.requireActual('@/platform/store/testing/expoIap'));

const settings = createStore<Settings>(() => DEFAULT_SETTINGS);
const keeper = { settings, updateSettings: async (changes: Partial<Settings>) => settings.setState(changes) };
const entitlement = () => settings.getState().entitlement;
const quiet = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
  reset();
  settings.setState(DEFAULT_SETTINGS);
});

async function own() {
  shop.owned = [aPurchase()];
  await restorePro(store, keeper);
}

it('locks four formats until Pro is owned', async () => {
  const locked = () =>
    (['png', 'json', 'pdf', 'html', 'markers', 'gif'] as const).filter((f) => isLocked(f, entitlement()));
  expect(locked()).toEqual(['pdf', 'html', 'markers', 'gif']);
  await own();
  expect(locked()).toEqual([]);
});

it('gives the store’s price, or says that the store is out of reach', async () => {
  expect(await store.price()).toBe('€9.99');
  shop.offline = true;
  await expect(store.price()).rejects.toThrow('cannot be reached');
});

it.each([
  ['as the result', async () => aPurchase()],
  ['on the listener', async () => (setImmediate(() => emitPurchase(aPurchase())), [])],
])('unlocks, and finishes without consuming, when the purchase arrives %s', async (_, onRequest) => {
  shop.onRequest = onRequest;
  expect(await buyPro(store, keeper)).toBe('purchased');
  expect(entitlement()).toMatchObject({ pro: true, purchasedAt: '2026-01-02T00:00:00.000Z', unsettled: false });
  expect(shop.finished).toEqual([{ purchase: aPurchase(), isConsumable: false }]);
});

describe.each([
  ['a rejection', (code: string) => () => Promise.reject(storeError(code))],
  ['an event', (code: string) => async () => (emitError(code), [])],
])('told by %s', (_, failWith) => {
  it.each([
    ['user-cancelled', 'nothing'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
  ])('%s leaves the free tier', async (code, outcome) => {
    shop.onRequest = failWith(code);
    expect(await buyPro(store, keeper)).toBe(outcome);
    expect(entitlement()).toMatchObject({ pro: false, unsettled: outcome === 'pending' });
  });

  it('a refusal leaves the free tier, and says why', async () => {
    shop.onRequest = failWith('billing-unavailable');
    await expect(buyPro(store, keeper)).rejects.toThrow('not available on this device');
    expect(entitlement().pro).toBe(false);
  });

  it('an earlier purchase unlocks', async () => {
    shop.owned = [aPurchase({ isAcknowledgedAndroid: true })];
    shop.onRequest = failWith('already-owned');
    expect(await buyPro(store, keeper)).toBe('purchased');
    expect(shop.finished).toEqual([]);
  });
});

it.each(['while the app runs', 'while it is closed'])('unlocks when a pending payment clears %s', async (when) => {
  shop.onRequest = async () => [aPurchase({ purchaseState: 'pending' })];
  await buyPro(store, keeper);
  expect([entitlement().pro, shop.finished]).toEqual([false, []]);
  shop.owned = [aPurchase(when === 'while it is closed' ? {} : { purchaseState: 'pending' })];
  watchPurchases(store, keeper);
  await quiet();
  if (when === 'while the app runs') emitPurchase(aPurchase());
  await quiet();
  expect(entitlement()).toMatchObject({ pro: true, unsettled: false });
  expect(shop.finished).toHaveLength(1);
});

it('keeps Pro when finishing fails, and finishes at the next start', async () => {
  shop.finishFails = true;
  await own();
  expect(entitlement().pro).toBe(true);
  shop.finishFails = false;
  watchPurchases(store, keeper);
  await quiet();
  expect(shop.finished).toHaveLength(1);
});

it('does not contact the store at start-up unless a purchase is unsettled', async () => {
  watchPurchases(store, keeper);
  await quiet();
  expect(shop.connections).toBe(0);
});

it('restores nothing from another product', async () => {
  shop.owned = [aPurchase({ productId: 'other' })];
  expect(await restorePro(store, keeper)).toBe('nothing');
  expect(entitlement().pro).toBe(false);
});

it('keeps Pro through an empty answer and an unreachable store, but not through a refund', async () => {
  await own();
  shop.owned = [];
  await findPro(store, keeper);
  shop.offline = true;
  await expect(restorePro(store, keeper)).rejects.toThrow('cannot be reached');
  expect(entitlement().pro).toBe(true);

  watchPurchases(store, keeper);
  emitPurchase(aPurchase({ store: 'apple', revocationDateIOS: Date.UTC(2026, 1, 1) }));
  await quiet();
  expect(entitlement().pro).toBe(false);
});
