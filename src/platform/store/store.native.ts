import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import type { ProPurchase, StorePort } from './port';

/** The non-consumable's id in App Store Connect and the Play Console. */
const PRODUCT_ID = 'frame_review_pro';

const UNREACHABLE = 'The store cannot be reached. Check your connection, then try again.';
const NOT_ON_SALE = 'The store does not offer Pro on this account or in this country.';
const NOT_ALLOWED = 'Purchases are not available on this device. Check that you are signed in to its store.';

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  [ErrorCode.NetworkError]: UNREACHABLE,
  [ErrorCode.InitConnection]: UNREACHABLE,
  [ErrorCode.QueryProduct]: UNREACHABLE,
  [ErrorCode.ServiceDisconnected]: UNREACHABLE,
  [ErrorCode.ServiceError]: UNREACHABLE,
  [ErrorCode.ServiceTimeout]: UNREACHABLE,
  [ErrorCode.SyncError]: UNREACHABLE,
  [ErrorCode.ItemUnavailable]: NOT_ON_SALE,
  [ErrorCode.SkuNotFound]: NOT_ON_SALE,
  [ErrorCode.BillingUnavailable]: NOT_ALLOWED,
  [ErrorCode.IapNotAvailable]: NOT_ALLOWED,
};

const codeOf = (error: unknown): ErrorCode => (error as { code?: ErrorCode }).code ?? ErrorCode.Unknown;

function explain(error: unknown): never {
  throw new Error(MESSAGES[codeOf(error)] ?? `The store refused: ${(error as Error).message}`, { cause: error });
}

/** Connects before every call, since Android drops the connection when it likes. An open one is kept. */
async function connected<T>(call: () => Promise<T>): Promise<T> {
  await initConnection();
  return call();
}

function proPurchase(purchase: Purchase): ProPurchase | null {
  if (purchase.productId !== PRODUCT_ID) return null;
  const revoked = 'revocationDateIOS' in purchase && !!purchase.revocationDateIOS;
  const finished = 'isAcknowledgedAndroid' in purchase && !!purchase.isAcknowledgedAndroid;
  return {
    state: revoked ? 'revoked' : purchase.purchaseState === 'purchased' ? 'purchased' : 'pending',
    date: new Date(purchase.transactionDate).toISOString(),
    finish: async () => (finished ? undefined : finishTransaction({ purchase, isConsumable: false })),
  };
}

function bestOf(purchases: Purchase[]): ProPurchase | null {
  const own = purchases.flatMap((purchase) => proPurchase(purchase) ?? []);
  return own.find(({ state }) => state === 'purchased') ?? own[0] ?? null;
}

/** The outcome may arrive on a listener, as the call's result, or both. */
function purchaseFlow(): Promise<ProPurchase> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<ProPurchase>((resolve, reject) => {
    const take = (result: Purchase | Purchase[] | null): void => {
      const purchase = bestOf([result ?? []].flat());
      if (purchase) resolve(purchase);
    };
    subscriptions.push(purchaseUpdatedListener(take), purchaseErrorListener(reject));
    const request = { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } };
    requestPurchase({ type: 'in-app', request }).then(take, reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export const store: StorePort = {
  freeNotice: null,

  async price() {
    const products = await connected(() => fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' })).catch(explain);
    if (!products?.length) throw new Error(NOT_ON_SALE);
    return products[0].displayPrice;
  },

  buy: () =>
    connected(purchaseFlow).catch((error) => {
      switch (codeOf(error)) {
        case ErrorCode.UserCancelled:
          return null;
        case ErrorCode.Pending:
        case ErrorCode.DeferredPayment:
          return { state: 'pending' as const, date: new Date().toISOString(), finish: async () => {} };
        case ErrorCode.AlreadyOwned:
          return store.find();
        default:
          return explain(error);
      }
    }),

  find: () => connected(getAvailablePurchases).then(bestOf, explain),

  restore: () => connected(restorePurchases).then(store.find, explain),

  listen(listener) {
    purchaseUpdatedListener((update) => {
      const purchase = proPurchase(update);
      if (purchase) listener(purchase);
    });
  },
};
