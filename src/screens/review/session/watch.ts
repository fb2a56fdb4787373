import { shallow } from 'zustand/vanilla/shallow';

type Stop = () => void;

/** Runs `act` now, and again whenever a change in the stores alters one of the values that `read` lists. */
export function watch(
  stores: readonly { subscribe(listener: () => void): Stop }[],
  read: () => unknown[],
  act: () => void,
): Stop {
  let seen = read();
  act();
  const check = (): void => {
    const values = read();
    if (shallow(values, seen)) return;
    seen = values;
    act();
  };
  const stops = stores.map((store) => store.subscribe(check));
  return () => stops.forEach((stop) => stop());
}
