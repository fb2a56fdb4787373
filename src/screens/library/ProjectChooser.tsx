import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectCard } from '@/library/library';
import { searchCards } from '@/library/search';
import { CheckRow } from '@/ui/CheckRow';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { MEDIA_KINDS } from '../import/mediaWords';
import { useLibrary } from '../LibraryContext';

/** A sheet's rows are all laid out, so a large library is narrowed by searching. */
const MOST_ROWS = 50;

interface Props {
  /** Set when several can be chosen. */
  chosenIds?: readonly string[];
  onChoose(card: ProjectCard): void;
}

export function ProjectChooser({ chosenIds, onChoose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const found = searchCards(useStore(useLibrary().cards), query);
  return (
    <>
      <Field
        bare
        name="Find a project"
        placeholder="Find a project"
        icon={Search}
        inputMode="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {found.slice(0, MOST_ROWS).map((card) => {
          const { id, name } = card.project;
          const row = { name, detail: card.asset.fileName, onPress: () => onChoose(card) };
          return chosenIds ? (
            <CheckRow key={id} {...row} on={chosenIds.includes(id)} />
          ) : (
            <Row key={id} {...row} icon={MEDIA_KINDS[card.asset.facts.type].icon} />
          );
        })}
      </View>
      {found.length === 0 && <Text tone="secondary">No projects match.</Text>}
      {found.length > MOST_ROWS && <Text tone="secondary">Search to find the other {found.length - MOST_ROWS}.</Text>}
    </>
  );
}
