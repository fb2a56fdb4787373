import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatBytes } from '@/library/space';
import { picker } from '@/platform/picker/picker';
import { MODEL_IDS, OFFERED, type ModelId } from '@/speech/models/catalogue';
import type { ModelShelf, ModelState } from '@/speech/models/modelShelf';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';
import { saveSettings } from '../settings/saveSettings';
import { speechServices } from './speechServices';
import { useModelInUse } from './useModelInUse';

const WORDING: Record<ModelId, { title: string; detail: string }> = {
  small: { title: 'Small model', detail: 'Fastest' },
  better: { title: 'Better model', detail: 'More accurate, slower' },
  own: { title: 'Model file', detail: 'A ggml Whisper file, for use with no internet' },
};

async function adoptPicked(models: ModelShelf): Promise<boolean> {
  const picked = await picker.pickFiles();
  try {
    return picked.length > 0 && (await models.adopt(picked[0]));
  } finally {
    picked.forEach(picker.discard);
  }
}

function statusOf(id: ModelId, { bytes, fraction, working }: ModelState, inUse: boolean): string {
  if (bytes !== null && !working) return `${formatBytes(bytes)} · ${inUse ? 'In use' : 'Installed'}`;
  const percent = `${Math.floor(fraction * 100)}%`;
  if (id === 'own') return working ? `Copying ${percent}` : WORDING.own.detail;
  const size = formatBytes(OFFERED[id].bytes);
  if (working) return `${percent} of ${size}`;
  return fraction > 0 ? `Stopped at ${percent} of ${size}` : `${size} · ${WORDING[id].detail}`;
}

function ModelRow({ id }: { id: ModelId }): ReactElement {
  const library = useLibrary();
  const { models } = speechServices(library);
  const model = useStore(models.state, (all) => all[id]);
  const inUse = useModelInUse() === id;
  const { title } = WORDING[id];
  const installed = model.bytes !== null;
  const named = (verb: string): { name: string; text: string } => ({
    name: `${verb} ${title.toLowerCase()}`,
    text: verb,
  });
  const choose = (): void => saveSettings(library, { speechModel: id });
  const install = (): void =>
    void (id === 'own' ? adoptPicked(models) : models.download(id)).then((done) => done && choose(), showError);

  return (
    <View style={styles.model}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="secondary">
            {statusOf(id, model, inUse)}
          </Text>
        </View>
        {model.working ? (
          <Button {...named('Cancel')} look="filled" onPress={() => models.cancel(id)} />
        ) : (
          <>
            {installed && !inUse && <Button {...named('Use')} look="filled" onPress={choose} />}
            {!installed && (
              <Button
                {...named(id === 'own' ? 'Choose' : model.fraction > 0 ? 'Resume' : 'Download')}
                look="filled"
                onPress={install}
              />
            )}
            {(installed || model.fraction > 0) && (
              <Button
                name={named('Delete').name}
                icon={Trash}
                onPress={() => void models.remove(id).catch(showError)}
              />
            )}
          </>
        )}
      </View>
      {model.working && <ProgressBar name={`Installing ${title.toLowerCase()}`} fraction={model.fraction} />}
      {!!model.problem && (
        <Text role="alert" variant="caption" tone="danger">
          {model.problem}
        </Text>
      )}
    </View>
  );
}

export function ModelChoices(): ReactElement {
  return (
    <View style={styles.choices}>
      <Text tone="secondary">
        Speech is recognised on this device, and no sound leaves it. A model is downloaded once, from huggingface.co.
      </Text>
      {MODEL_IDS.map((id) => (
        <ModelRow key={id} id={id} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.s },
  model: {
    gap: space.s,
    padding: space.s,
    paddingLeft: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
