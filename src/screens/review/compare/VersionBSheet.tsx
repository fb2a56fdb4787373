import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useLayout } from '../layout/useLayout';
import { useReview } from '../review';
import { CommandRows } from '../sheets/CommandRows';
import type { SheetProps } from '../sheets/sheetProps';
import { compareCommands } from './compareCommands';
import { changeCompare, useAssetB } from './comparing';

export function VersionBSheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  const assets = useStore(review.project.state, (state) => state.assets);
  const chosen = useAssetB();
  const { short } = useLayout();
  return (
    <Sheet title="Compare with" width={400} onClose={onClose}>
      <View>
        {[...assets].reverse().map(({ id, name, fileName }) => (
          <Row
            key={id}
            name={name}
            detail={id === review.assetId ? 'The version under review' : fileName}
            on={id === chosen?.id}
            onPress={() => {
              changeCompare(review, { assetBId: id });
              onClose();
            }}
          />
        ))}
      </View>
      {short && chosen?.id !== review.assetId && (
        <CommandRows commands={[compareCommands.matchCuts]} onClose={onClose} />
      )}
    </Sheet>
  );
}
