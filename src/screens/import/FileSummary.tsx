import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '@/library/space';
import type { ProbedMedia } from '@/media/facts';
import type { LocalFile } from '@/platform/files/port';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/theme';
import { Thumbnail } from './Thumbnail';

export function FileSummary({ file, probed }: { file: LocalFile; probed?: ProbedMedia }): ReactElement {
  const facts = probed?.facts;
  return (
    <View style={styles.summary}>
      {probed && <Thumbnail jpeg={probed.thumbnail} style={styles.thumbnail} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {facts && `${facts.width} × ${facts.height} · ${facts.codec} · `}
          {formatBytes(file.size)}
        </Text>
        {facts && (
          <Text variant="caption" tone="secondary">
            {facts.frameCount === 1 ? '1 frame' : `${facts.frameCount} frames`} ·{' '}
            {facts.hasAudio ? 'With sound' : 'No sound'}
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
