import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { LanguageChoice } from '../../speech/LanguageChoice';
import { ModelChoices } from '../../speech/ModelChoices';
import { useModelInUse } from '../../speech/useModelInUse';
import { useTyping } from '../notes/useTyping';
import { useReview } from '../review';
import { CaptionList } from './CaptionList';
import { RunStatus } from './RunStatus';
import { SilenceList } from './SilenceList';
import { speechDeskOf, useSpeechDesk } from './speechDesk';
import { useSpoken } from './spoken';
import { TalkButton } from './TalkButton';
import { transcribeClip } from './transcribeClip';

/** Until there are captions. */
function Invitation(): ReactElement | null {
  const review = useReview();
  const { transcript } = useSpoken();
  const hasModel = useModelInUse() !== undefined;
  const busy = useSpeechDesk(({ run, problem }) => run !== null || problem !== null);
  if (busy || transcript?.resumeSec != null) return null;
  return (
    <ScrollView contentContainerStyle={styles.invitation}>
      {hasModel ? (
        <>
          <Text tone="secondary">
            {transcript
              ? 'No speech was found in this clip.'
              : 'Turn what is said in this clip into captions. You can go on reviewing meanwhile.'}
          </Text>
          <LanguageChoice onPress={() => review.desk.setState({ sheet: 'language' })} />
          <Button name="Transcribe" look="primary" onPress={() => void transcribeClip(review)} />
        </>
      ) : (
        <>
          <Text variant="strong">Download a speech model to make captions</Text>
          <ModelChoices />
        </>
      )}
    </ScrollView>
  );
}

function SearchField({ query, onChange }: { query: string; onChange(query: string): void }): ReactElement {
  return (
    <Field
      {...useTyping()}
      name="Search captions"
      placeholder="Search captions"
      bare
      autoFocus
      autoCorrect={false}
      icon={Search}
      value={query}
      onChangeText={onChange}
      containerStyle={styles.search}
    />
  );
}

export function CaptionsPanel({ squeezed }: { squeezed: boolean }): ReactElement {
  const review = useReview();
  const desk = speechDeskOf(review);
  const { captions } = useSpoken();
  const silences = useSpeechDesk(({ panel }) => panel === 'silences');
  const [query, setQuery] = useState<string | null>(null);
  const empty = captions.length === 0;

  return (
    <View style={squeezed ? styles.squeezed : styles.fill}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.fill}>
          Captions
        </Text>
        {!empty && (
          <Button
            name="Find in captions"
            icon={Search}
            on={query !== null}
            onPress={() => {
              desk.setState({ panel: 'transcript' });
              setQuery(query === null ? '' : null);
            }}
          />
        )}
        <TalkButton />
        <Button
          name="Caption actions"
          icon={Ellipsis}
          onPress={() => review.desk.setState({ sheet: 'captionActions' })}
        />
        <Button name="Back to notes" icon={X} onPress={() => desk.setState({ panel: null })} />
      </View>
      {query !== null && <SearchField query={query} onChange={setQuery} />}
      {query === null && !empty && (
        <View style={styles.tabs}>
          <ChipRow>
            <Chip name="Transcript" on={!silences} onPress={() => desk.setState({ panel: 'transcript' })} />
            <Chip
              name="Silences"

              on={silences}
              onPress={() => desk.setState({ panel: 'silences' })}
            />
            <Chip
              name="Summary card"
              text="Summary"
              on={false}
              onPress={() => review.desk.setState({ sheet: 'summary' })}
            />
          </ChipRow>
        </View>
      )}
      <RunStatus />
      {empty ? <Invitation /> : silences ? <SilenceList /> : <CaptionList query={query ?? ''} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  squeezed: { height: 180 },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 2, paddingLeft: 14, paddingRight: space.xs },
  tabs: { paddingHorizontal: 14 },
  search: { marginHorizontal: space.s, marginVertical: space.xs },
  invitation: { gap: space.s, paddingHorizontal: 14, paddingBottom: space.l },
});
