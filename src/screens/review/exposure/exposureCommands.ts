import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import Zap from 'lucide-react-native/icons/zap';
import { spanAt, type ExposureSheet } from '@/analysis/exposureSheet';
import { showMessage } from '@/ui/toast';
import type { Command } from '../commands/command';
import { jump } from '../commands/jump';
import type { Review } from '../review';
import { flagsOf } from './cadence';
import { hasExposure } from './followExposure';

function using(run: (review: Review, sheet: ExposureSheet) => void): Pick<Command, 'run' | 'isEnabled'> {
  return {
    isEnabled: hasExposure,
    run(review) {
      const { exposureSheet } = review.stage.state.getState();
      if (exposureSheet) run(review, exposureSheet);
      else showMessage('Cuts and drawings are known once the frames have been prepared.');
    },
  };
}

function byDrawing(direction: 1 | -1): Pick<Command, 'run' | 'isEnabled' | 'repeats'> {
  return {
    repeats: true,
    ...using(({ player }, { drawings, frameCount }) => {
      const { shown, target } = player.state.getState();
      const { first, last } = spanAt(drawings, frameCount, target);
      const beside = direction > 0 ? last + 1 : first - 1;
      if (shown && beside >= 0 && beside < frameCount) player.seek(spanAt(drawings, frameCount, beside).first);
    }),
  };
}

const byCut = (direction: 1 | -1): Pick<Command, 'run' | 'isEnabled'> =>
  using((review, { shots }) => jump(review, shots, direction, 'shot'));

export const exposureCommands = {
  exposureSheet: {
    name: 'Exposure sheet',
    icon: ChartNoAxesGantt,
    keys: ['Shift+X'],
    run: ({ stage }) => stage.changeView({ timing: !stage.state.getState().view.timing }),
    isOn: ({ stage }) => stage.state.getState().view.timing,
    isEnabled: hasExposure,
  },
  previousDrawing: { name: 'Previous drawing', icon: StepBack, keys: [','], ...byDrawing(-1) },
  nextDrawing: { name: 'Next drawing', icon: StepForward, keys: ['.'], ...byDrawing(1) },
  previousCut: { name: 'Previous cut', icon: ArrowLeftToLine, keys: ['<'], ...byCut(-1) },
  nextCut: { name: 'Next cut', icon: ArrowRightToLine, keys: ['>'], ...byCut(1) },
  nextFlag: {
    name: 'Next black frame or flash',
    icon: Zap,
    keys: ['Shift+B'],
    // Goes round, so that one button visits them all.
    ...using(({ player }, sheet) => {
      const flags = flagsOf(sheet);
      if (flags.length === 0) showMessage('This clip has no black frames or flashes.');
      else player.seek(flags.find((index) => index > player.state.getState().target) ?? flags[0]);
    }),
  },
} satisfies Record<string, Command>;
