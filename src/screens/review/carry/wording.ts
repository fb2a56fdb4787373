import CircleEqual from 'lucide-react-native/icons/circle-equal';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Diff from 'lucide-react-native/icons/diff';
import Scissors from 'lucide-react-native/icons/scissors';
import type { Asset } from '@/library/records';
import type { Cargo } from '@/notes/carry/cargo';
import { counted } from '@/notes/counted';
import type { Markup, Verdict } from '@/notes/records';
import type { Icon } from '@/ui/theme';
import { rangeText, type Unit } from '../notes/places';

export const VERDICTS: Record<Verdict, { name: string; icon: Icon }> = {
  changed: { name: 'Changed here', icon: Diff },
  unchanged: { name: 'Unchanged', icon: CircleEqual },
  removed: { name: 'Shot removed', icon: Scissors },
  unsure: { name: 'Unsure', icon: CircleQuestionMark },
};

export const unitOf = ({ facts }: Asset): Unit => (facts.type === 'pdf' ? 'page' : 'frame');

/** "3 notes, 2 drawings and 1 arc". A note's own drawings count as part of it. */
export function describeCargo(cargo: readonly Cargo[]): string {
  const total = (count: (markup: Markup) => number): number => cargo.reduce((sum, item) => sum + count(item.markup), 0);
  const counts = {
    note: total(({ notes }) => notes.length),
    drawing: total(({ notes, drawings }) => (notes.length > 0 ? 0 : drawings.length)),
    arc: total(({ arcs }) => arcs.length),
  };
  const parts = Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? [counted(count, noun)] : []));
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** Tells items apart in the names of their buttons: "pin 2 from frame 1010". `all` is the old version's markup. */
export function nameOf({ index, markup: { notes, arcs } }: Cargo, asset: Asset, all: Markup): string {
  const [note] = notes;
  const first = asset.timing.startFrame + index;
  if (!note) return `${arcs[0] ? `arc ${all.arcs.indexOf(arcs[0]) + 1}` : 'drawings'} from ${unitOf(asset)} ${first}`;
  const which = note.pinNumber === null ? `note ${note.order + 1}` : `pin ${note.pinNumber}`;
  return `${which} from ${unitOf(asset)} ${rangeText(note, first)}`;
}
