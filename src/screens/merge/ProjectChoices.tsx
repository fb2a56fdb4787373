import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { searchCards } from '@/library/search';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useLibrary } from '../LibraryContext';

const SHOWN = 30;

export function ProjectChoices({ onChoose }: { onChoose(projectId: string): void }): ReactElement {
  const cards = useStore(useLibrary().cards);
  const [query, setQuery] = useState('');
  const found = searchCards(cards, query);
  if (cards.length === 0)
    return <Text tone="secondary">The Library is empty. Import the media first, then merge its notes.</Text>;
  return (
    <>
      <Field
        name="Find a project"
        bare
        icon={Search}
        placeholder="Find a project"
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {found.slice(0, SHOWN).map(({ project, asset }) => (
          <Row key={project.id} name={project.name} detail={asset.fileName} onPress={() => onChoose(project.id)} />
        ))}
      </View>
      {found.length === 0 && <Text tone="secondary">No project has that name.</Text>}
      {found.length > SHOWN && <Text tone="secondary">Type a name to find the other {found.length - SHOWN}.</Text>}
    </>
  );
}
