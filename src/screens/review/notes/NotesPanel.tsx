import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CarryOffer } from '../carry/CarryOffer';
import { useDesk } from '../review';
import { ChoiceBar } from './ChoiceBar';
import { NamePrompt } from './NamePrompt';
import { NoteField } from './NoteField';
import { NoteList } from './NoteList';
import { PanelHeader } from './PanelHeader';
import { useListed } from './useListed';

function Listed(props: { choosing: boolean; onSearchFocus(focused: boolean): void }): ReactElement {
  const listing = useListed();
  return (
    <>
      <PanelHeader listing={listing} onSearchFocus={props.onSearchFocus} />
      {!props.choosing && <CarryOffer />}
      <NoteList {...listing} />
      {props.choosing && <ChoiceBar listed={listing.listed} />}
    </>
  );
}

/** With `fieldsOnly`, a phone's keyboard leaves room for one thing: the search and its results, or else the fields. */
export function NotesPanel({ fieldsOnly }: { fieldsOnly: boolean }): ReactElement {
  const [searchFocused, setSearchFocused] = useState(false);
  const choosing = useDesk(({ chosenNoteIds }) => chosenNoteIds !== null);
  return (
    <>
      <View style={[styles.list, !fieldsOnly ? styles.fill : searchFocused ? styles.results : styles.hidden]}>
        <Listed choosing={choosing} onSearchFocus={setSearchFocused} />
      </View>
      {!choosing && !(fieldsOnly && searchFocused) && (
        <>
          <NamePrompt />
          <NoteField />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { overflow: 'hidden' },
  fill: { flex: 1 },
  results: { height: 240, flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
});
