import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

const RETRY_STEP_MS = 200;
const LONGEST_RETRY_MS = 1000;

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * The layer over the whole screen that holds a sheet.
 *
 * iOS refuses a modal while another, a picker or the share sheet is up or still leaving, and React Native neither says
 * so nor asks again. So there an empty one is offered until it is shown, and only then filled.
 */
export function SheetWindow({ title, onClose, children }: Props): ReactElement {
  const [attempt, setAttempt] = useState(1);
  const [shownAttempt, setShownAttempt] = useState(0);
  const shown = Platform.OS !== 'ios' || shownAttempt === attempt;

  useEffect(() => {
    if (shown) return;
    const retry = setTimeout(() => setAttempt(attempt + 1), Math.min(attempt * RETRY_STEP_MS, LONGEST_RETRY_MS));
    return () => clearTimeout(retry);
  }, [attempt, shown]);

  return (
    <Modal
      key={attempt}
      transparent
      aria-label={title}
      onShow={() => setShownAttempt(attempt)}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
    >
      {shown && children}
    </Modal>
  );
}
