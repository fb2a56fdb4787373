import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { openSheets } from '@/ui/Sheet';
import { useDesk } from '../review';

/** Whether keys are for Review, and not for a field, a sheet or another screen. */
export function useKeysFree(): boolean {
  const free = useDesk(({ sheet, typing }) => sheet === null && !typing);
  const covered = useStore(openSheets, (count) => count > 0);
  return useIsFocused() && free && !covered;
}
