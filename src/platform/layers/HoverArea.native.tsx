import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useHoverGesture } from 'react-native-gesture-handler';
import type { HoverAreaProps } from './picturePort';

/** A touch's place is relative to the view that it hit, and all of those fill the stage. */
export function HoverArea({ onPoint, children }: HoverAreaProps): ReactElement {
  const hover = useHoverGesture({
    enabled: onPoint !== null,
    disableReanimated: true,
    onUpdate: ({ x, y }) => onPoint?.({ x, y }),
  });
  return (
    <GestureDetector gesture={hover}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onTouchStart={({ nativeEvent }) => onPoint?.({ x: nativeEvent.locationX, y: nativeEvent.locationY })}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
