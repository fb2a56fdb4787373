import { useKeepAwake } from 'expo-keep-awake';

/** A phone that locks its screen stops the microphone, long work and its connections. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
