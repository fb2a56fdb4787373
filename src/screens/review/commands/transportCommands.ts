import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Rewind from 'lucide-react-native/icons/rewind';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { annotatedFrames } from '@/notes/noteRules';
import { assetOf, changeAsset, markupOf, timelineOf, type Review } from '../review';
import type { Command } from './command';
import { jump } from './jump';

export const PACES: readonly number[] = [0.25, 0.5, 1, 1.5, 2, 4];

type Direction = 1 | -1;

export function speedOf({ player }: Review): number {
  return player.state.getState().speed;
}

/** Playback that is under way carries on in its direction. */
export function setPace(review: Review, pace: number): void {
  review.desk.setState({ pace });
  if (speedOf(review) !== 0) review.player.play(Math.sign(speedOf(review)) * pace);
}

function shuttle(review: Review, direction: Direction): void {
  const running = speedOf(review) * direction;
  const pace = running > 0 ? Math.min(running * 2, Math.max(...PACES)) : review.desk.getState().pace;
  review.player.play(direction * pace);
}

/** Pages have no pace. */
const plays = ({ clip }: Review): boolean => clip.facts.type !== 'pdf';

function stepBy(delta: number): Pick<Command, 'repeats' | 'run'> {
  return { repeats: true, run: ({ player }, { repeat }) => player.step(delta, { repeat }) };
}

function jumpToAnnotated(review: Review, direction: Direction): void {
  const frames = annotatedFrames(markupOf(review), review.desk.getState().scope);
  jump(review, frames, direction, `annotated ${plays(review) ? 'frame' : 'page'}`);
}

function mark(end: 'inIndex' | 'outIndex'): Command['run'] {
  return (review) => {
    const { shown } = review.player.state.getState();
    if (shown) changeAsset(review, { [end]: shown.index });
  };
}

export const transportCommands = {
  playOrPause: {
    name: 'Play or pause',
    keys: ['Space'],
    isEnabled: plays,
    run(review) {
      if (speedOf(review) === 0) shuttle(review, 1);
      else review.player.pause();
    },
  },
  shuttleBack: {
    name: 'Play backwards',
    icon: Rewind,
    keys: ['J'],
    run: (review) => shuttle(review, -1),
    isEnabled: plays,
  },
  stop: { name: 'Stop', keys: ['K'], run: ({ player }) => void player.pause() },
  shuttleForward: { name: 'Play forwards', keys: ['L'], run: (review) => shuttle(review, 1), isEnabled: plays },
  previousFrame: { name: 'Previous frame', icon: ChevronLeft, keys: ['ArrowLeft'], ...stepBy(-1) },
  nextFrame: { name: 'Next frame', icon: ChevronRight, keys: ['ArrowRight'], ...stepBy(1) },
  backTen: { name: 'Back ten frames', icon: ChevronsLeft, keys: ['Shift+ArrowLeft'], ...stepBy(-10) },
  forwardTen: { name: 'Forward ten frames', icon: ChevronsRight, keys: ['Shift+ArrowRight'], ...stepBy(10) },
  previousAnnotated: {
    name: 'Previous annotated frame',
    icon: SkipBack,
    keys: ['ArrowUp'],
    run: (review) => jumpToAnnotated(review, -1),
  },
  nextAnnotated: {
    name: 'Next annotated frame',
    icon: SkipForward,
    keys: ['ArrowDown'],
    run: (review) => jumpToAnnotated(review, 1),
  },
  firstFrame: { name: 'First frame', icon: ChevronFirst, keys: ['Home'], run: ({ player }) => player.seek(0) },
  lastFrame: {
    name: 'Last frame',
    icon: ChevronLast,
    keys: ['End'],
    run: (review) => review.player.seek(timelineOf(review).lastIndex),
  },
  setIn: { name: 'Set In', keys: ['I'], run: mark('inIndex'), isEnabled: plays },
  setOut: { name: 'Set Out', keys: ['O'], run: mark('outIndex'), isEnabled: plays },
  clearRange: {
    name: 'Clear In and Out',
    icon: X,
    keys: ['\\'],
    run: (review) => changeAsset(review, { inIndex: null, outIndex: null }),
    isEnabled: (review) => assetOf(review).inIndex !== null || assetOf(review).outIndex !== null,
  },
  loop: {
    name: 'Loop',
    icon: Repeat,
    run: ({ desk }) => desk.setState(({ loop }) => ({ loop: loop === 'off' ? 'loop' : 'off' })),
    isOn: ({ desk }) => desk.getState().loop !== 'off',
  },
  mute: {
    name: 'Mute',
    icon: VolumeX,
    run: ({ desk }) => desk.setState(({ muted }) => ({ muted: !muted })),
    isOn: ({ desk }) => desk.getState().muted,
    isEnabled: ({ clip }) => clip.sound !== null,
  },
} satisfies Record<string, Command>;
