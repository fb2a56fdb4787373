import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { OpenProject } from '@/library/openProject';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { importFrom } from '../../import/importQueue';
import { assetOf, useDesk, useReview } from '../review';

export function MenuChip({ project, onPress }: { project: OpenProject; onPress(): void }): ReactElement {
  const name = useStore(project.state, (state) => assetOf({ project, assetId: state.project.currentAssetId }).name);
  return <Chip name="Versions" text={name} icon={ChevronDown} style={styles.chip} onPress={onPress} />;
}

export function VersionChip(): ReactElement {
  const review = useReview();
  const { width, height } = useWindowDimensions();
  const menuOpen = useDesk(({ sheet }) => sheet === 'versions');
  function add(): void {
    review.player.pause();
    importFrom('files', { projectId: assetOf(review).projectId });
  }
  return (
    <>
      <MenuChip project={review.project} onPress={() => review.desk.setState({ sheet: 'versions' })} />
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
