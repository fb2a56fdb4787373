// react-native-gesture-handler's module, and the events that its detector sends for one pointer.
const [UNDETERMINED, FAILED, BEGAN, ACTIVE, END] = [0, 1, 2, 4, 5];
const [DOWN, MOVE, UP] = [1, 2, 3];
const [TOUCH, STYLUS] = [0, 1];

const handlers = new Map<number, string>();

export function gestureModules() {
  const calls = ['setGestureHandlerConfig', 'updateGestureHandlerConfig', 'configureRelations', 'flushOperations'];
  return {
    RNGestureHandlerModule: {
      ...Object.fromEntries(calls.map((name) => [name, () => {}])),
      createGestureHandler: (name, tag) => !!handlers.set(tag, name),
      dropGestureHandler: (tag) => void handlers.delete(tag),
      installUIRuntimeBindings: () => true,
    },
  };
}

export const panOf = ({ handlerTags }) => handlerTags?.find((tag) => handlers.get(tag) === 'PanGestureHandler');

/** Presses at the first point, moves through the rest and lifts. A pressure makes it a pen. */
export function stroke(detector, points: { x: number; y: number }[], pressure?: number) {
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
    if (state === BEGAN) enter(ACTIVE, point);
    send(detector.onGestureHandlerEvent, { handlerData: dataAt(point) });
  }
  touch(UP, points.at(-1));
  enter(state === ACTIVE ? END : FAILED, points.at(-1));
}
