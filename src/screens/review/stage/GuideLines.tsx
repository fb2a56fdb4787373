import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { guidePaths } from '@/render/guides';
import { useReview } from '../review';
import { boxStyle } from './PaneNotices';
import { panesOf } from './panes';

export function GuideLines(): ReactElement {
  const { stage, library } = useReview();
  const state = useStore(stage.state);
  const settings = useStore(library.settings);
  return (
    <>
      {panesOf(state).map(({ side, frame, visible }) => {
        const inPane = { ...frame, x: frame.x - visible.x, y: frame.y - visible.y };
        const { lines, mask } = guidePaths(inPane, state.view.guides, settings);
        return (
          <View key={side} aria-hidden style={boxStyle(visible)}>
            <Svg width={visible.width} height={visible.height}>
              <Path d={mask} fill="black" fillOpacity={0.85} fillRule="evenodd" />
              {/* A dark edge keeps the lines visible on a white picture. */}
              <Path d={lines} fill="none" stroke="black" strokeOpacity={0.3} strokeWidth={3} />
              <Path d={lines} fill="none" stroke="white" strokeOpacity={0.8} />
            </Svg>
          </View>
        );
      })}
    </>
  );
}
