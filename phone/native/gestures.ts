// react-native-gesture-handler's module, and the events that its detector sends for one pointer.
import { complain, device } from './device';

const [UNDETERMINED, FAILED, BEGAN, ACTIVE, END] = [0, 1, 2, 4, 5];
const [DOWN, MOVE, UP] = [1, 2, 3];
const [TOUCH, STYLUS] = [0, 1];

const FORCE = 'ForceTouchGestureHandler';

const handlers = new Map<number, string>();
const relations = new Map<number, number[]>();

export function gestureModules() {
  handlers.clear();
  const calls = ['setGestureHandlerConfig', 'updateGestureHandlerConfig', 'attachGestureHandler', 'flushOperations'];
  return {
    RNGestureHandlerModule: {
      ...Object.fromEntries(calls.map((name) => [name, () => {}])),
      createGestureHandler(name, tag) {
        if (name === FORCE && device.os !== 'ios') throw new Error(`Invalid handler name ${name}`);
        return !!handlers.set(tag, name);
      },
      configureRelations: (tag, { simultaneousHandlers }) => void relations.set(tag, simultaneousHandlers),
      dropGestureHandler: (tag) => void handlers.delete(tag),
      installUIRuntimeBindings: () => true,
    },
  };
}

export const panOf = ({ handlerTags }) => handlerTags?.find((tag) => handlers.get(tag) === 'PanGestureHandler');

/** The older API's events go through the device's emitter. Of two recognisers that are not related, one would fail. */
function sendForce(pan: number, point, force: number) {
  const handlerTag = [...handlers.keys()].find((tag) => handlers.get(tag) === FORCE);
  if (handlerTag === undefined) return;
  if (!relations.get(handlerTag)?.includes(pan)) complain('The force recogniser cancels the pan.');
  require('react-native').DeviceEventEmitter.emit('onGestureHandlerEvent', {
    handlerTag,
    state: ACTIVE,
    ...point,
    force,
  });
}

/**
 * Presses at the first point, moves through the rest and lifts. A pressure makes it a pen. Where a palm rests elsewhere
 * in the window, iOS's pan may report that touch's type and pressure instead.
 */
export function stroke(detector, points: { x: number; y: number }[], force?: number, readsPalm = false) {
  const pressure = readsPalm ? undefined : force;
  const handlerTag = panOf(detector);
  const pointerType = pressure === undefined ? TOUCH : STYLUS;
  let state = UNDETERMINED;
  const send = (handler, event) => handler({ nativeEvent: { handlerTag, state, ...event } });
  const dataAt = (point) => ({ ...point, pointerType, numberOfPointers: 1, stylusData: pressure && { pressure } });
  const touch = (eventType, point) => {
    const touches = [{ id: 0, ...point, absoluteX: point.x, absoluteY: point.y }];
    const event = { eventType, pointerType, changedTouches: touches, allTouches: touches };
    send(detector.onGestureHandlerTouchEvent, { ...event, numberOfTouches: eventType === UP ? 0 : 1 });
  };
  const enter = (next, point) => {
    const oldState = state;
    state = next;
    send(detector.onGestureHandlerStateChange, { oldState, handlerData: dataAt(point) });
  };
  touch(DOWN, points[0]);
  enter(BEGAN, points[0]);
  for (const point of points.slice(1)) {
    touch(MOVE, point);
    if (force) sendForce(handlerTag, point, force);
    if (state === BEGAN) enter(ACTIVE, point);
    send(detector.onGestureHandlerEvent, { handlerData: dataAt(point) });
  }
  touch(UP, points.at(-1));
  enter(state === ACTIVE ? END : FAILED, points.at(-1));
}
