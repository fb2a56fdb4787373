import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { captionOn } from '@/speech/transcript';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLayout } from '../layout/useLayout';
import { useReview } from '../review';
import { useSpoken } from './spoken';

export function CaptionOverlay(): ReactElement | null {
  const { player, library } = useReview();
  const { captions, clock } = useSpoken();
  const { narrow, short } = useLayout();
  const wanted = useStore(library.settings, ({ showCaptions }) => showCaptions);
  const text = useStore(player.state, ({ shown }) => shown && captionOn(captions, shown.index, clock)?.text);
  if (!wanted || !text) return null;
  return (
    <View style={styles.place}>
      <Text
        testID="caption-overlay"
        variant="label"
        numberOfLines={4}
        style={[styles.caption, !narrow && !short && styles.large]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    bottom: space.m,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: 640,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: 6,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.78)',
  },
  large: { fontSize: 18, lineHeight: 24 },
});
