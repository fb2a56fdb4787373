import { useKeepAwake } from 'expo-keep-awake';

/** A phone that locks its screen stops the microphone and the work. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
