import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '@/library/space';
import { bytesOf } from '@/library/storedMedia';
import type { MediaFacts, ProbedMedia } from '@/media/facts';
import type { MediaPick } from '@/media/mediaPick';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/theme';
import { lengthOf } from './mediaWords';
import { Thumbnail } from './Thumbnail';

function describeContent({ files }: MediaPick, facts: MediaFacts): string {
  const gaps = facts.frameCount - files.length;
  if (facts.type === 'video') return `${lengthOf(facts)} · ${facts.hasAudio ? 'With sound' : 'No sound'}`;
  return facts.type === 'sequence' && gaps > 0 ? `${lengthOf(facts)} · ${gaps} missing` : lengthOf(facts);
}

export function FileSummary({ pick, probed }: { pick: MediaPick; probed?: ProbedMedia }): ReactElement {
  const facts = probed?.facts;
  return (
    <View style={styles.summary}>
      {probed && <Thumbnail jpeg={probed.thumbnail} style={styles.thumbnail} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {pick.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {facts && facts.type !== 'pdf' && `${facts.width} × ${facts.height} · `}
          {facts && `${facts.codec} · `}
          {formatBytes(bytesOf(pick))}
        </Text>
        {facts && (
          <Text variant="caption" tone="secondary">
            {describeContent(pick, facts)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  thumbnail: { width: 112, borderRadius: radius.control },
  words: { flex: 1 },
});
