import { useState } from 'react';
import { showError } from './toast';

/** For a sheet's last step: it closes when the work is done, and stays, showing why, when the work fails. */
export function useFinish(onClose: () => void): { busy: boolean; finish(work: () => Promise<unknown>): void } {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    finish(work) {
      if (busy) return;
      setBusy(true);
      work().then(onClose, (error) => {
        setBusy(false);
        showError(error);
      });
    },
  };
}
