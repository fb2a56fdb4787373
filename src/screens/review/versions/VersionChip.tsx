import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { importFrom } from '../../import/importQueue';
import { opens } from '../commands/opens';
import { useAsset, useDesk, useReview } from '../review';

export function MenuChip({ name, onPress }: { name: string; onPress(): void }): ReactElement {
  return <Chip name="Versions" text={name} icon={ChevronDown} style={styles.chip} onPress={onPress} />;
}

export function VersionChip(): ReactElement {
  const review = useReview();
  const { name, projectId } = useAsset();
  const { width, height } = useWindowDimensions();
  const menuOpen = useDesk(({ sheet }) => sheet === 'versions');
  function add(): void {
    review.player.pause();
    importFrom('files', { projectId });
  }
  return (
    <>
      <MenuChip name={name} onPress={() => opens('versions', { pausing: true })(review, { repeat: false })} />
      {width >= 760 && height >= 500 && (
        // The menu has a row of the same name.
        <View aria-hidden={menuOpen}>
          <Button name="Add version" icon={Plus} onPress={add} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 110 } });
