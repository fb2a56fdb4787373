import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Player } from '@/media/playback/playerState';
import type { ScreenPoint } from '@/notes/geometry';
import { routePointers, type Pinch, type Press } from '@/notes/tools/pointers';
import type { PointerAreaProps } from '@/platform/layers/port';
import { following, indexAt, pinched, wholeClip, zoomedOn, type Ruler } from './ruler';

export interface ScrubControl extends Pick<PointerAreaProps, 'pointers' | 'onWheel'> {
  /** Its width is 0 until the bar has been laid out. */
  readonly ruler: StoreApi<Ruler>;
  /** Zooms around the playhead. */
  zoom(factor: number): void;
  /** Keeps the playhead on the bar until the returned function is called. */
  follow(): () => void;
}

export function createScrubControl(player: Player, frameCount: number): ScrubControl {
  const ruler = createStore(() => wholeClip(frameCount, 0));
  const pinch = (change: Pinch): void => ruler.setState((now) => pinched(now, change));
  let pressed = false;

  function press(start: ScreenPoint): Press {
    const before = { target: player.state.getState().target, ruler: ruler.getState() };
    function move({ x }: ScreenPoint): void {
      const index = indexAt(ruler.getState(), x);
      const { target, speed } = player.state.getState();
      if (index !== target || speed !== 0) player.scrub(index);
    }
    pressed = true;
    move(start);
    return {
      move,
      release: () => (pressed = false),
      // The first finger of a pinch must not move the playhead.
      cancel() {
        pressed = false;
        player.seek(before.target);
        ruler.setState(before.ruler);
      },
    };
  }

  return {
    ruler,
    pointers: routePointers({ press, pinch }),
    onWheel: ({ at, factor, sideways }) => pinch({ from: at, to: { x: at.x + sideways, y: at.y }, factor }),
    zoom: (factor) => ruler.setState((now) => zoomedOn(now, player.state.getState().target, factor)),
    follow: () =>
      player.state.subscribe(({ target }, previous) => {
        if (target !== previous.target) ruler.setState((now) => following(now, target, pressed ? 'slide' : 'page'));
      }),
  };
}
