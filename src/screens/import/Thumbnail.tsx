import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/ui/theme';

/** Few enough to pass as arguments. */
const CHUNK_BYTES = 8192;

function dataUri(jpeg: Uint8Array): string {
  let text = '';
  for (let start = 0; start < jpeg.length; start += CHUNK_BYTES)
    text += String.fromCharCode(...jpeg.subarray(start, start + CHUNK_BYTES));
  return `data:image/jpeg;base64,${btoa(text)}`;
}

/** The whole picture, in a 16:9 box. */
export function Thumbnail({ jpeg, style }: { jpeg: Uint8Array | null; style?: ViewProps['style'] }): ReactElement {
  const source = useMemo(() => jpeg && { uri: dataUri(jpeg) }, [jpeg]);
  return (
    <View aria-hidden style={[styles.box, style]}>
      {source && <Image source={source} resizeMode="contain" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { aspectRatio: 16 / 9, overflow: 'hidden', backgroundColor: colors.stage },
});
