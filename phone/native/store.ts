// expo-iap's native module. A purchase arrives on a listener, and stays unfinished until the app says otherwise.
import { codedError, device, expoModule, later } from './device';
import { withSystemSheet } from './presenter';

export const shop = { owned: [], unfinished: new Set<string>(), offline: false, userCancels: false };

function aPurchase(productId: string) {
  const own = device.os === 'ios' ? { store: 'apple', transactionId: '7' } : { store: 'google' };
  const state = { purchaseState: 'purchased', transactionDate: Date.now(), purchaseToken: 'token-7' };
  return { id: '7', productId, quantity: 1, isAutoRenewing: false, ...state, ...own };
}

export function storeModules() {
  let connected = false;
  const online = (work) =>
    later(() => {
      if (!connected) throw codedError('not-prepared', 'Not connected');
      if (shop.offline) throw codedError('network-error', 'The network is down');
      return work();
    });
  const ExpoIap = expoModule({
    initConnection: () => later(() => (connected = true)),
    setPurchaseUpdatedListenerOptions: async () => {},
    fetchProducts: (request, skus = request.skus) =>
      online(() => skus.map((id) => ({ id, type: 'in-app', platform: device.os, displayPrice: '€9.99' }))),
    getAvailableItems: () => online(() => shop.owned),
    syncIOS: () => online(() => true),
    async requestPurchase({ skus, request }) {
      await online(() => withSystemSheet('store', () => {}));
      if (shop.userCancels) {
        ExpoIap.emit('purchase-error', { code: 'user-cancelled', message: 'Cancelled' });
        throw codedError('user-cancelled', 'Cancelled');
      }
      const purchase = aPurchase(skus?.[0] ?? request.apple.sku);
      shop.owned.push(purchase);
      shop.unfinished.add(purchase.purchaseToken);
      void later(() => ExpoIap.emit('purchase-updated', purchase));
      return device.os === 'ios' ? null : [];
    },
    finishTransaction: ({ purchaseToken }) => online(() => shop.unfinished.delete(purchaseToken)),
    acknowledgePurchaseAndroid: (token) => online(() => shop.unfinished.delete(token)),
  });
  return { ExpoIap };
}
