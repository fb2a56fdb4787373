import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { store } from '@/platform/store/store';
import { buyPro, findPro, restorePro, type Outcome } from '@/pro/purchases';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { messageOf } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';

const OUTCOMES: Partial<Record<Outcome, string>> = {
  pending: 'Your purchase is waiting for approval or payment. Pro unlocks once the store confirms it.',
  revoked: 'Your earlier purchase was refunded.',
};

/** Whoever shows these takes them away once Pro is unlocked. */
export function PurchaseButtons(): ReactElement {
  const library = useLibrary();
  const [price, setPrice] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const [status, setStatus] = useState<{ text?: string; failed?: boolean }>({});
  const fail = (error: unknown): void => setStatus({ text: messageOf(error), failed: true });

  useEffect(() => {
    store
      .price()
      .then(setPrice)
      .then(() => findPro(store, library))
      .then((outcome) => outcome === 'pending' && setStatus({ text: OUTCOMES.pending }), fail);
  }, [library]);

  function run(call: typeof buyPro, ifNothing?: string): void {
    setBusy(true);
    setStatus({});
    call(store, library)
      .then((outcome) => setStatus({ text: outcome === 'nothing' ? ifNothing : OUTCOMES[outcome] }), fail)
      .finally(() => setBusy(false));
  }

  const free = store.freeNotice !== null;
  const text = status.text ?? store.freeNotice;
  return (
    <>
      {!!text && (
        <Text
          role={status.text ? 'alert' : undefined}
          tone={status.failed ? 'danger' : 'secondary'}
          style={styles.status}
        >
          {text}
        </Text>
      )}
      {!free && (
        <Button
          name="Restore"
          disabled={busy}
          onPress={() => run(restorePro, 'The store has no Pro purchase for this account.')}
        />
      )}
      <Button
        name={free ? 'Unlock Pro' : price ? `Buy for ${price}` : 'Buy'}
        look="primary"
        disabled={busy}
        style={styles.buy}
        onPress={() => run(buyPro)}
      />
    </>
  );
}

const styles = StyleSheet.create({ status: { width: '100%' }, buy: { minWidth: 112 } });
