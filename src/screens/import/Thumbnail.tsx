import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { toBase64 } from '@/notes/base64';
import { colors } from '@/ui/theme';

/** The whole picture, in a 16:9 box. */
export function Thumbnail({ jpeg, style }: { jpeg: Uint8Array | null; style?: ViewProps['style'] }): ReactElement {
  const source = useMemo(() => jpeg && { uri: `data:image/jpeg;base64,${toBase64(jpeg)}` }, [jpeg]);
  return (
    <View aria-hidden style={[styles.box, style]}>
      {source && <Image source={source} resizeMode="contain" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { aspectRatio: 16 / 9, overflow: 'hidden', backgroundColor: colors.stage },
});
