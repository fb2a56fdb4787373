import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleArrowLeft from 'lucide-react-native/icons/circle-arrow-left';
import CircleArrowRight from 'lucide-react-native/icons/circle-arrow-right';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Diff from 'lucide-react-native/icons/diff';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Rows2 from 'lucide-react-native/icons/rows-2';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { OFFSET_LIMIT, type CompareMode } from '@/notes/compareSetup';
import { showMessage } from '@/ui/toast';
import type { Command } from '../commands/command';
import { jump } from '../commands/jump';
import { changeCompare, matchesCuts, rememberedSetup } from './comparing';

function choosing(mode: CompareMode): Pick<Command, 'run' | 'isOn'> {
  return {
    run: (review) => changeCompare(review, { mode }),
    isOn: ({ stage }) => stage.state.getState().compare?.mode === mode,
  };
}

function nudging(step: number): Pick<Command, 'run' | 'isEnabled' | 'repeats'> {
  return {
    repeats: true,
    run: (review) => changeCompare(review, { offset: review.stage.state.getState().compare!.offset + step }),
    isEnabled({ stage }) {
      const { compare } = stage.state.getState();
      return (
        compare !== null && !matchesCuts(stage.state.getState()) && Math.abs(compare.offset + step) <= OFFSET_LIMIT
      );
    },
  };
}

function toChange(direction: 1 | -1): Pick<Command, 'run' | 'isEnabled'> {
  return {
    run(review) {
      const { changes } = review.stage.state.getState().matchingB!.match!;
      if (changes.length === 0) showMessage('No picture of A is changed or new.');
      else
        jump(
          review,
          changes.map(({ first }) => first),
          direction,
          'change',
        );
    },
    isEnabled: ({ stage }) => !!stage.state.getState().matchingB?.match,
  };
}

export const compareCommands = {
  compare: {
    name: 'Compare',
    icon: Columns2,
    keys: ['Shift+C'],
    run: (review) =>
      review.stage.state.setState(({ compare }) => ({
        compare: compare ? null : rememberedSetup(review),
        flipped: false,
      })),
    isOn: ({ stage }) => stage.state.getState().compare !== null,
  },
  side: { name: 'Side by side', icon: Columns2, ...choosing('side') },
  stacked: { name: 'Stacked', icon: Rows2, ...choosing('stacked') },
  wipe: { name: 'Wipe', icon: SquareSplitHorizontal, ...choosing('wipe') },
  difference: { name: 'Difference', icon: Diff, ...choosing('diff') },
  flip: {
    name: 'Flip A/B',
    icon: ArrowLeftRight,
    keys: ['Q'],
    ...choosing('flip'),
    run(review) {
      review.stage.state.setState(({ compare, flipped }) => ({ flipped: compare?.mode !== 'flip' || !flipped }));
      changeCompare(review, { mode: 'flip' });
    },
  },
  earlier: { name: 'B one frame earlier', icon: Minus, keys: ['['], ...nudging(-1) },
  later: { name: 'B one frame later', icon: Plus, keys: [']'], ...nudging(1) },
  matchCuts: {
    name: 'Match cuts',
    run: (review) => changeCompare(review, { matchCuts: !matchesCuts(review.stage.state.getState()) }),
    isOn: ({ stage }) => matchesCuts(stage.state.getState()),
  },
  previousChange: { name: 'Previous change', icon: CircleArrowLeft, keys: ['Shift+N'], ...toChange(-1) },
  nextChange: { name: 'Next change', icon: CircleArrowRight, keys: ['N'], ...toChange(1) },
} satisfies Record<string, Command>;
