// Stands in for expo-iap, built from its types and its native modules' source. No real store was behind it.
import type * as Iap from 'expo-iap';

export { ErrorCode } from '../../../../node_modules/expo-iap/build/types';

const updateListeners = new Set<(purchase: Iap.Purchase) => void>();
const errorListeners = new Set<(error: unknown) => void>();

const fresh = () => ({
  connections: 0,
  offline: false,
  owned: [] as Iap.Purchase[],
  finished: [] as Parameters<typeof Iap.finishTransaction>[0][],
  finishFails: false,
  onRequest: async (): Promise<Iap.Purchase | Iap.Purchase[] | null> => null,
});

export const shop = fresh();

export function reset() {
  Object.assign(shop, fresh());
  updateListeners.clear();
  errorListeners.clear();
}

export const storeError = (code: string) => Object.assign(new Error(`Failed with ${code}`), { code });
export const emitPurchase = (purchase: Iap.Purchase) => [...updateListeners].forEach((listener) => listener(purchase));
export const emitError = (code: string) => [...errorListeners].forEach((listener) => listener(storeError(code)));

export function aPurchase(changes: Partial<Iap.PurchaseIOS & Iap.PurchaseAndroid> = {}): Iap.Purchase {
  const common = { id: '1', isAutoRenewing: false, quantity: 1, transactionDate: Date.UTC(2026, 0, 2) };
  return { ...common, productId: 'frame_review_pro', purchaseState: 'purchased', store: 'google', ...changes };
}

function online() {
  if (shop.connections === 0) throw storeError('not-prepared');
  if (shop.offline) throw storeError('network-error');
}

function subscribe<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export const purchaseUpdatedListener = (listener: (purchase: Iap.Purchase) => void) =>
  subscribe(updateListeners, listener);
export const purchaseErrorListener = (listener: (error: unknown) => void) => subscribe(errorListeners, listener);

export const initConnection: typeof Iap.initConnection = async () => ++shop.connections > 0;

export const fetchProducts: typeof Iap.fetchProducts = async ({ skus }) => {
  online();
  return skus.map((id) => ({ id, displayPrice: '€9.99' }) as Iap.Product);
};

export const requestPurchase: typeof Iap.requestPurchase = async () => {
  online();
  return shop.onRequest();
};

export const getAvailablePurchases: typeof Iap.getAvailablePurchases = async () => {
  online();
  return shop.owned;
};

export const restorePurchases: typeof Iap.restorePurchases = async () => online();

export const finishTransaction: typeof Iap.finishTransaction = async (request) => {
  if (shop.finishFails) throw storeError('service-error');
  shop.finished.push(request);
};
