import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';
import { saveSettings } from '../settings/saveSettings';
import { destinationIn } from './destinations';
import { MergeOptions, otherLabelNames } from './MergeOptions';
import type { MergeOffer } from './mergeQueue';
import { MergeSession } from './mergeSession';
import { PartCard } from './PartCard';
import { ProjectChoices } from './ProjectChoices';
import { Totals } from './Totals';

function Progress({ session }: { session: MergeSession }): ReactElement | null {
  const work = useStore(session.state, (state) => state.work);
  if (!work) return null;
  return (
    <View style={{ flex: 1, justifyContent: 'center', gap: space.xs }}>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {work.name}…
      </Text>
      <ProgressBar {...work} />
    </View>
  );
}

export function MergeSheet({ offer }: { offer: MergeOffer }): ReactElement {
  const library = useLibrary();
  const [session] = useState(() => new MergeSession(offer, library));
  useEffect(() => session.start(), [session]);
  const parts = useStore(session.state, (state) => state.parts);
  const refusals = useStore(session.state, (state) => state.refusals);
  const preview = useStore(session.state, (state) => state.preview);
  const busy = useStore(session.state, ({ work }) => work !== null);
  /** The position of the part whose project is being chosen. */
  const [choosingFor, setChoosingFor] = useState<number | null>(null);
  const [takingLabels, setTakingLabels] = useState(false);
  const labelNames = otherLabelNames(parts, library.settings.getState().labelNames);
  const tallies = preview?.tallies.filter((tally) => tally !== null) ?? [];

  async function chooseProject(position: number, projectId: string): Promise<void> {
    const project = await session.openProject(projectId);
    session.changePart(position, { destination: destinationIn(project, parts[position].incoming) });
    setChoosingFor(null);
  }

  async function confirm(): Promise<void> {
    await session.confirm();
    if (takingLabels && labelNames) saveSettings(library, { labelNames });
  }

  if (choosingFor !== null)
    return (
      <Sheet title={`Project for “${parts[choosingFor].fileName}”`} onClose={() => setChoosingFor(null)}>
        <ProjectChoices onChoose={(projectId) => void chooseProject(choosingFor, projectId).catch(showError)} />
      </Sheet>
    );

  return (
    <Sheet
      title="Merge"
      firm
      onClose={() => session.close()}
      actions={
        <>
          <Progress session={session} />
          <Button name="Cancel" onPress={() => session.close()} />
          <Button
            name="Confirm merge"
            look="primary"
            disabled={busy || tallies.length === 0}
            onPress={() => void confirm().catch(showError)}
          />
        </>
      }
    >
      {refusals.map((refusal, position) => (
        <Text key={position} variant="caption" tone="danger">
          {refusal}
        </Text>
      ))}
      {tallies.length > 0 && <Totals tallies={tallies} />}
      {parts.map((part, position) => (
        <PartCard
          key={position}
          part={part}
          tally={preview?.tallies[position] ?? null}
          suffix={parts.length > 1 ? ` for ${part.fileName} (${position + 1})` : ''}
          onChange={(changes) => session.changePart(position, changes)}
          onChooseProject={() => setChoosingFor(position)}
        />
      ))}
      <MergeOptions
        session={session}
        tallies={tallies}
        labels={labelNames && { names: labelNames, on: takingLabels, toggle: () => setTakingLabels(!takingLabels) }}
      />
    </Sheet>
  );
}
