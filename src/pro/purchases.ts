import type { Library } from '@/library/library';
import type { Entitlement } from '@/library/settings';
import type { ProPurchase, StorePort } from '@/platform/store/port';

type Keeper = Pick<Library, 'settings' | 'updateSettings'>;

export type Outcome = ProPurchase['state'] | 'nothing';

function change(keeper: Keeper, changes: Partial<Entitlement>): Promise<void> {
  return keeper.updateSettings({ entitlement: { ...keeper.settings.getState().entitlement, ...changes } });
}

/** Only a refund takes Pro away: no answer, or an empty one, never does. */
async function settle(keeper: Keeper, purchase: ProPurchase | null): Promise<Outcome> {
  if (!purchase) return 'nothing';
  if (purchase.state === 'pending') {
    await change(keeper, { unsettled: true });
    return 'pending';
  }
  const pro = purchase.state === 'purchased';
  const lastVerified = new Date().toISOString();
  // Pro is on disk before the store hears that it was delivered. If the store does not hear, the next start tells it.
  await change(keeper, { pro, purchasedAt: pro ? purchase.date : null, lastVerified, unsettled: true });
  await purchase.finish().then(
    () => change(keeper, { unsettled: false }),
    () => {},
  );
  return purchase.state;
}

export async function buyPro(store: StorePort, keeper: Keeper): Promise<Outcome> {
  const { unsettled } = keeper.settings.getState().entitlement;
  // The app may be closed while the store's own sheet is up.
  await change(keeper, { unsettled: true });
  const purchase = await store.buy();
  if (!purchase) await change(keeper, { unsettled });
  return settle(keeper, purchase);
}

export async function restorePro(store: StorePort, keeper: Keeper): Promise<Outcome> {
  return settle(keeper, await store.restore());
}

/** Picks up, without a prompt, a purchase from before a reinstall or one that was approved while the app was closed. */
export async function findPro(store: StorePort, keeper: Keeper): Promise<Outcome> {
  const outcome = await settle(keeper, await store.find());
  if (outcome === 'nothing' && keeper.settings.getState().entitlement.unsettled) {
    await change(keeper, { unsettled: false });
  }
  return outcome;
}

/** Call once at start-up. The store is contacted only about a purchase that the user began. */
export function watchPurchases(store: StorePort, keeper: Keeper): void {
  // A failure leaves the purchase unsettled, so the next start tries again.
  const leaveUnsettled = (): void => {};
  store.listen((purchase) => void settle(keeper, purchase).catch(leaveUnsettled));
  if (keeper.settings.getState().entitlement.unsettled) findPro(store, keeper).catch(leaveUnsettled);
}
