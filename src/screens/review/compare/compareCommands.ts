import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Diff from 'lucide-react-native/icons/diff';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Rows2 from 'lucide-react-native/icons/rows-2';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { OFFSET_LIMIT, type CompareMode } from '@/notes/compareSetup';
import type { Command } from '../commands/command';
import { changeCompare, rememberedSetup } from './comparing';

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
      return compare !== null && Math.abs(compare.offset + step) <= OFFSET_LIMIT;
    },
  };
}

export const compareCommands = {
  compare: {
    name: 'Compare',
    icon: Columns2,
    keys: ['Shift+C'],
    run: (review) => review.stage.state.setState(({ compare }) => ({ compare: compare ? null : rememberedSetup(review), flipped: false })),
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
} satisfies Record<string, Command>;
