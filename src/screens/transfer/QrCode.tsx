import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** In modules, as the standard asks. */
const QUIET_ZONE = 4;

export function QrCode({ text, side }: { text: string; side: number }): ReactElement {
  const { size, data } = useMemo(() => encode(text, { border: QUIET_ZONE }), [text]);
  const modules = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label="QR code of the address">
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="white" />
        <Path d={modules} fill="black" />
      </Svg>
    </View>
  );
}
