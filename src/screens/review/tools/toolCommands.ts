import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Spline from 'lucide-react-native/icons/spline';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import { pointOn, storeArcs, withoutPoint } from '@/notes/arcs';
import type { Arc, ArcPoint } from '@/notes/records';
import { clipboard } from '@/platform/clipboard/clipboard';
import type { Command } from '../commands/command';
import { opens } from '../commands/opens';
import type { Review } from '../review';
import { copyFrame, pasteImage } from './clipboardActions';
import { selectedMark } from './shownMarks';
import type { ToolName } from './toolState';
import { trackArc } from './tracking';

/** An arc stays selected between Select and Arc, so that an old one can be carried on. */
function choosing(tool: ToolName): Pick<Command, 'run' | 'isOn'> {
  return {
    run(review) {
      const mark = selectedMark(review);
      const kept = mark?.kind === 'arc' && (tool === 'arc' || tool === 'select');
      review.tools.setState({ tool, selection: kept ? { id: mark.id } : null, label: null });
    },
    isOn: ({ tools }) => tools.getState().tool === tool,
  };
}

/** The point that Select has picked; while plotting, this frame's, or else the latest before it. */
function pointInHand(review: Review): { arc: Arc; point: ArcPoint } | undefined {
  const arc = selectedMark(review);
  if (arc?.kind !== 'arc') return undefined;
  const { tool, selection } = review.tools.getState();
  const { target } = review.player.state.getState();
  const point =
    tool === 'arc' ? arc.points.filter(({ index }) => index <= target).pop() : pointOn(arc, selection?.index ?? -1);
  return point && { arc, point };
}

function removePoint(review: Review): void {
  const { arc, point } = pointInHand(review)!;
  review.project.apply(storeArcs([withoutPoint(arc, point.index)]));
  if (review.tools.getState().tool === 'arc') review.player.seek(point.index);
  else review.tools.setState({ selection: null });
}

function deleteSelected(review: Review): void {
  review.project.apply({ put: [], remove: [selectedMark(review)!.id] });
  review.tools.setState({ selection: null, label: null });
}

const hasPicture = ({ player }: Review): boolean => player.state.getState().shown !== null;
const hasSelection = (review: Review): boolean => selectedMark(review) !== undefined;

export const toolCommands = {
  select: { name: 'Select', icon: MousePointer2, keys: ['V'], ...choosing('select') },
  pen: { name: 'Pen', icon: PenLine, keys: ['D'], ...choosing('pen') },
  arrow: { name: 'Arrow', icon: MoveUpRight, keys: ['A'], ...choosing('arrow') },
  box: { name: 'Box', icon: Square, keys: ['B'], ...choosing('box') },
  text: { name: 'Text', icon: Type, keys: ['T'], ...choosing('text') },
  pin: { name: 'Pin', icon: MapPin, keys: ['P'], ...choosing('pin') },
  arc: { name: 'Arc', icon: Spline, keys: ['Shift+A'], ...choosing('arc') },
  laser: { name: 'Laser', icon: Flashlight, keys: ['Shift+L'], ...choosing('laser') },
  eraser: { name: 'Eraser', icon: Eraser, keys: ['E'], ...choosing('eraser') },
  keyPointer: {
    name: 'Point with the keys',
    keys: ['Shift+P'],
    run: ({ tools }) => tools.setState(({ keyPointer }) => ({ keyPointer: !keyPointer })),
  },
  ink: { name: 'Colour and width', run: opens('ink') },
  paste: {
    name: 'Paste',
    icon: ClipboardPaste,
    keys: ['Mod+V'],
    run: (review) => pasteImage(review, clipboard.readImage()),
    isEnabled: hasPicture,
  },
  copy: {
    name: 'Copy frame',
    icon: Copy,
    keys: ['Mod+C'],
    run: (review) => copyFrame(review, true),
    isEnabled: hasPicture,
  },
  copyClean: {
    name: 'Copy frame without drawings',
    icon: Image,
    run: (review) => copyFrame(review, false),
    isEnabled: hasPicture,
  },
  remove: {
    name: 'Delete selection',
    icon: Trash2,
    keys: ['Delete', 'Backspace'],
    run: (review) => (pointInHand(review) ? removePoint : deleteSelected)(review),
    isEnabled: hasSelection,
  },
} satisfies Record<string, Command>;

export const arcCommands = {
  track: {
    name: 'Track',
    keys: ['Shift+T'],
    run(review) {
      const { arc, point } = pointInHand(review)!;
      return trackArc(review, arc, point);
    },
    isEnabled: (review) => !review.tools.getState().tracking && pointInHand(review) !== undefined,
  },
  chart: { name: 'Spacing chart', icon: Ruler, run: opens('spacingChart', { pausing: true }) },
  removePoint: {
    name: 'Remove point',
    icon: CircleMinus,
    run: removePoint,
    isEnabled: (review) => pointInHand(review) !== undefined,
  },
  remove: { name: 'Delete arc', icon: Trash2, run: deleteSelected, isEnabled: hasSelection },
  startAnother: { name: 'New arc', icon: Plus, run: ({ tools }) => tools.setState({ tool: 'arc', selection: null }) },
} satisfies Record<string, Command>;
