import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { counted } from '@/notes/counted';
import { LABEL_COLOR_NAMES, tidyLabelNames } from '@/notes/labelNames';
import type { Tally } from '@/notes/merge/tally';
import { CheckRow } from '@/ui/CheckRow';
import type { Part } from './mergeParts';
import type { MergeSession } from './mergeSession';

/** The first label names in the files that someone chose, unless this device has them already. */
export function otherLabelNames(parts: readonly Part[], own: readonly string[]): readonly string[] | undefined {
  const known = [own, LABEL_COLOR_NAMES].map((names) => JSON.stringify(names));
  return parts
    .map(({ incoming }) => (incoming.kind === 'notes' ? incoming.labelNames : undefined))
    .map((names) => names && tidyLabelNames(names))
    .find((names) => names && !known.includes(JSON.stringify(names)));
}

interface Props {
  session: MergeSession;
  tallies: readonly Tally[];
  labels?: { names: readonly string[]; on: boolean; toggle(): void };
}

/** All that would change something already here. Each is off until the user asks for it. */
export function MergeOptions({ session, tallies, labels }: Props): ReactElement | null {
  const { resolveOriginals, resolveTicked } = useStore(session.state, ({ choices }) => choices);
  const statusOnly = tallies.reduce((sum, tally) => sum + tally.statusOnly, 0);
  const ticked = tallies.reduce((sum, tally) => sum + tally.ticked, 0);
  if (statusOnly + ticked === 0 && !labels) return null;
  return (
    <View>
      {statusOnly > 0 && (
        <CheckRow
          name="Resolve the originals instead"
          detail={`${counted(statusOnly, 'conflicting note differs', 'conflicting notes differ')} only in being resolved. This adds no copy.`}
          on={resolveOriginals}
          onPress={() => session.choose({ resolveOriginals: !resolveOriginals })}
        />
      )}
      {ticked > 0 && (
        <CheckRow
          name="Resolve the ticked notes"
          detail={`${counted(ticked, 'open note was', 'open notes were')} ticked as done.`}
          on={resolveTicked}
          onPress={() => session.choose({ resolveTicked: !resolveTicked })}
        />
      )}
      {labels && (
        <CheckRow
          name="Use the file’s label names"
          detail={`${labels.names.join(', ')}. This changes Settings, for every project.`}
          on={labels.on}
          onPress={labels.toggle}
        />
      )}
    </View>
  );
}
