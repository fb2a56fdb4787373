import Archive from 'lucide-react-native/icons/archive';
import ListVideo from 'lucide-react-native/icons/list-video';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectCard } from '@/library/library';
import { cardsIn } from '@/library/playlists';
import type { Project } from '@/library/records';
import { searchCards } from '@/library/search';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { useNarrow } from '@/ui/theme';
import { ArchiveSheet } from '../archive/ArchiveSheet';
import { useLibrary } from '../LibraryContext';
import { Page } from '../Page';
import { CardGrid } from './CardGrid';
import { EmptyLibrary } from './EmptyLibrary';
import { ImportButton } from './ImportButton';
import { PlaylistBar } from './PlaylistBar';
import { PlaylistSheet, type PlaylistStep } from './PlaylistSheet';
import { ProjectSheet } from './ProjectSheet';
import { useCards } from './useCards';
import { useSample } from './useSample';

function Projects({ cards }: { cards: readonly ProjectCard[] }): ReactElement {
  const narrow = useNarrow();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Project | null>(null);
  const [backingUp, setBackingUp] = useState(false);
  const [playlistId, setPlaylistId] = useState<string | null>(null);
  const [playlistStep, setPlaylistStep] = useState<PlaylistStep | null>(null);
  const playlist = useStore(useLibrary().playlists, (all) => all.find(({ id }) => id === playlistId));
  const listed = playlist ? cardsIn(playlist, cards) : cards;
  const found = searchCards(listed, query);
  const search = (
    <Field
      bare
      name="Search projects"
      placeholder="Search projects"
      icon={Search}
      inputMode="search"
      autoCorrect={false}
      value={query}
      onChangeText={setQuery}
      containerStyle={!narrow && styles.search}
    />
  );
  return (
    <Page
      title="Library"
      tools={
        <>
          {!narrow && search}
          <Button
            name="Back up"
            text={narrow ? undefined : 'Back up'}
            icon={Archive}
            onPress={() => setBackingUp(true)}
          />
          <ImportButton />
        </>
      }
    >
      {narrow && search}
      <PlaylistBar shown={playlist} onShow={setPlaylistId} onMenu={() => setPlaylistStep('menu')} />
      {found.length > 0 ? (
        <CardGrid key={playlist?.id} cards={found} playlistId={playlist?.id} onMenu={setChosen} />
      ) : listed.length === 0 ? (
        <Notice icon={ListVideo} title="This playlist is empty">
          <Button name="Add shots" look="filled" onPress={() => setPlaylistStep('choose')} />
        </Notice>
      ) : (
        <Notice icon={Search} title="No projects match" text="Search looks at project names and file names.">
          <Button name="Clear search" look="filled" onPress={() => setQuery('')} />
        </Notice>
      )}
      {backingUp && <ArchiveSheet project={null} onClose={() => setBackingUp(false)} />}
      {chosen && <ProjectSheet project={chosen} onClose={() => setChosen(null)} />}
      {playlist && playlistStep && (
        <PlaylistSheet playlist={playlist} firstStep={playlistStep} onClose={() => setPlaylistStep(null)} />
      )}
    </Page>
  );
}

export function LibraryScreen(): ReactElement {
  const cards = useCards();
  const sample = useSample();
  // The sample's card would show before its second version and its notes were there.
  return cards.length > 0 && !sample.making ? <Projects cards={cards} /> : <EmptyLibrary sample={sample} />;
}

const styles = StyleSheet.create({ search: { width: 260 } });
