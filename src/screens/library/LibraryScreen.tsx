import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Film from 'lucide-react-native/icons/film';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectCard } from '@/library/library';
import type { Project } from '@/library/records';
import { searchCards } from '@/library/search';
import { picker } from '@/platform/picker/picker';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { useNarrow } from '@/ui/theme';
import { importFrom } from '../import/importQueue';
import { useLibrary } from '../LibraryContext';
import { Page } from '../Page';
import { useAppNavigation } from '../routes';
import { CardGrid } from './CardGrid';
import { ImportButton } from './ImportButton';
import { ProjectSheet } from './ProjectSheet';
import { StorageNote } from './StorageNote';

function EmptyLibrary(): ReactElement {
  const navigation = useAppNavigation();
  const invitation = picker.watchDrops ? 'Choose a video, or drop one here.' : 'Choose a video.';
  return (
    <Page title="Library">
      <Notice
        icon={Film}
        title="Import media to start"
        text={`${invitation} Your media and notes stay on this device.`}
      >
        <Button name="Files" text="Files" icon={FolderOpen} look="primary" onPress={() => importFrom('files')} />
        <Button name="Photos" text="Photos" icon={Images} look="filled" onPress={() => importFrom('photos')} />
        <Button
          name="Transfer"
          text="Transfer"
          icon={ArrowLeftRight}
          look="filled"
          onPress={() => navigation.navigate('Tabs', { screen: 'Transfer' })}
        />
      </Notice>
    </Page>
  );
}

function Projects({ cards }: { cards: readonly ProjectCard[] }): ReactElement {
  const narrow = useNarrow();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Project | null>(null);
  const found = searchCards(cards, query);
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
          <ImportButton />
        </>
      }
    >
      {narrow && search}
      {found.length > 0 ? (
        <CardGrid cards={found} onMenu={setChosen} />
      ) : (
        <Notice icon={Search} title="No projects match" text="Search looks at project names and file names.">
          <Button name="Clear search" look="filled" onPress={() => setQuery('')} />
        </Notice>
      )}
      <StorageNote />
      {chosen && <ProjectSheet project={chosen} onClose={() => setChosen(null)} />}
    </Page>
  );
}

export function LibraryScreen(): ReactElement {
  const cards = useStore(useLibrary().cards);
  return cards.length > 0 ? <Projects cards={cards} /> : <EmptyLibrary />;
}

const styles = StyleSheet.create({ search: { width: 260 } });
