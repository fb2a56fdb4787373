import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportItem } from '@/library/gather';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { DailiesSheet } from './DailiesSheet';
import type { ImportJob } from './importQueue';
import { ImportSheet } from './ImportSheet';
import { MEDIA_KINDS, describePick } from './mediaWords';
import { Refusals } from './Refusals';

export interface JobProps {
  job: ImportJob;
  /** With the project to open, if anything was imported. */
  onDone(projectId?: string): void;
}

export function JobSheet({ job, onDone }: JobProps): ReactElement {
  const { items, rivals, projectId } = job;
  const [chosen, setChosen] = useState<ImportItem | 'all' | null>(
    items.length === 1 ? items[0] : rivals || projectId ? null : 'all',
  );
  const close = (): void => onDone();

  if (items.length === 0) {
    return (
      <Sheet title="Nothing to import" onClose={close} actions={<Button name="Cancel" look="filled" onPress={close} />}>
        <Refusals job={job} />
        <Text tone="secondary">Choose a video, a PDF, or pictures in PNG, JPEG, WebP or TIFF.</Text>
      </Sheet>
    );
  }
  if (chosen === 'all') return <DailiesSheet job={job} onDone={onDone} />;
  if (chosen) return <ImportSheet job={job} item={chosen} onDone={onDone} />;
  return (
    <Sheet
      title={rivals ? 'Which sequence?' : 'Which is the new version?'}
      firm
      onClose={close}
      actions={!projectId && <Button name="Import all as a playlist" look="filled" onPress={() => setChosen('all')} />}
    >
      <View>
        {items.map((item, position) => (
          <Row
            key={position}
            name={item.pick.name}
            icon={MEDIA_KINDS[item.pick.type].icon}
            detail={describePick(item.pick)}
            onPress={() => setChosen(item)}
          />
        ))}
      </View>
      <Refusals job={job} />
    </Sheet>
  );
}
