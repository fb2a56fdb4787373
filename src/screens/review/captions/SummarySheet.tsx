import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { summaryCard, summaryText, type Card } from '@/export/speech/summaryCard';
import { toBase64 } from '@/notes/base64';
import { clipboard } from '@/platform/clipboard/clipboard';
import { lettering } from '@/platform/lettering/lettering';
import { pictures } from '@/platform/pictures/pictures';
import { shrink } from '@/platform/shrink/shrink';
import { keySentences } from '@/speech/summary';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme';
import { messageOf, showError, showMessage } from '@/ui/toast';
import { deliver, wholeContent } from '../../export/deliver';
import { shotOf } from '../../export/reports/shotOf';
import { useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { segmentPanels } from './panels';
import { spokenOf } from './spoken';

export function SummarySheet({ onClose }: SheetProps): ReactElement {
  const review = useReview();
  const [shot] = useState(() => shotOf(review));
  const [quotes] = useState(() => segmentPanels(review, keySentences(spokenOf(review).captions)));
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  const [card, setCard] = useState<(Card & { uri: string }) | null>(null);
  const text = summaryText(shot, quotes);

  useEffect(() => {
    const job = new AbortController();
    const task = { signal: job.signal, onProgress: setProgress };
    // A still that cannot be read says so on the card, which is in view.
    summaryCard(shot, quotes, { pictures, lettering, shrink, task, onMissingPicture: () => {} }).then(
      (made) => setCard({ ...made, uri: `data:image/png;base64,${toBase64(made.png)}` }),
      (error) => job.signal.aborted || setFailure(messageOf(error)),
    );
    return () => job.abort();
  }, [shot, quotes]);

  const copy = (): void => void clipboard.copyText(text).then(() => showMessage('Copied the summary.'), showError);
  const share = (): void =>
    void deliver(review, { ending: 'summary.png', mimeType: 'image/png', ...wholeContent(card!.png) }).catch(showError);

  return (
    <Sheet
      title="Summary card"
      width={600}
      onClose={onClose}
      actions={
        <>
          <Button name="Copy text" text="Copy text" icon={Copy} look="filled" onPress={copy} />
          <Button name="Share image" text="Share image" icon={Share} look="primary" disabled={!card} onPress={share} />
        </>
      }
    >
      {card ? (
        <Image
          accessible
          role="img"
          aria-label={text}
          source={{ uri: card.uri }}
          style={[styles.card, { aspectRatio: card.width / card.height }]}
        />
      ) : failure ? (
        <Text role="alert" tone="danger">
          {failure}
        </Text>
      ) : (
        <ProgressBar name="Making the card" fraction={progress} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { width: '100%', borderRadius: radius.card } });
