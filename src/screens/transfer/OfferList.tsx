import File from 'lucide-react-native/icons/file';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatBytes } from '@/library/space';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { FileLine } from './FileLine';
import { offers } from './offers';
import { OfferSheet } from './OfferSheet';

export function OfferList(): ReactElement {
  const offered = useStore(offers.state);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <View style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2}>
          On offer
        </Text>
        <Button name="Offer files" text="Offer files" icon={Plus} look="filled" onPress={() => setChoosing(true)} />
      </View>
      {offered.length === 0 && (
        <Text tone="secondary">The computer can fetch only what you offer, until you stop the session.</Text>
      )}
      {offered.map(({ id, file }) => (
        <FileLine key={id} icon={File} name={file.name} detail={formatBytes(file.size)}>
          <Button name={`Withdraw ${file.name}`} icon={X} onPress={() => offers.withdraw(id)} />
        </FileLine>
      ))}
      {choosing && <OfferSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
