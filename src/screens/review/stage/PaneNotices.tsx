import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { overlapOf, type Rect } from '@/notes/frameRect';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { matchedCuts, useAssetB } from '../compare/comparing';
import { useAsset, useReview } from '../review';
import { shownB } from './drawStage';
import { panesOf, pictureFrame } from './panes';
import type { StageState } from './stageControl';

export function boxStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height, overflow: 'hidden', pointerEvents: 'none' };
}

/** Undefined while its picture is on its way; null when all is well. */
type Problem = string | null | undefined;

function useProblemB(state: StageState): Problem {
  const { player } = useReview();
  const inB = useStore(player.state, ({ shown }) => {
    const isNew = shown && matchedCuts(state)?.placeOf(shown.index).status === 'removed';
    const problem = shownB(shown, state)?.problem;
    return problem && isNew ? 'No frame: this picture is new' : problem;
  });
  return state.problemB ?? inB;
}

function Cover({ box, problem, color }: { box: Rect | null; problem: Problem; color: string }): ReactElement | null {
  if (!box || problem === null) return null;
  return (
    <View style={[boxStyle(box), styles.cover, { backgroundColor: color }]}>
      {problem === undefined ? (
        <ActivityIndicator aria-label="Loading the picture" color={colors.secondary} />
      ) : (
        <Text role="alert" tone="secondary" style={styles.problem}>
          {problem}
        </Text>
      )}
    </View>
  );
}

function Tag({ box, text, atEnd }: { box: Rect; text: string; atEnd: boolean }): ReactElement {
  return (
    <View style={[boxStyle(box), { alignItems: atEnd ? 'flex-end' : 'flex-start' }]}>
      <Text variant="number" numberOfLines={1} style={styles.tag}>
        {text}
      </Text>
    </View>
  );
}

/** Names each pane's version and frame. A difference is left bare, unless B has no picture in it. */
export function PaneTags(): ReactElement | null {
  const { stage, player } = useReview();
  const state = useStore(stage.state);
  const problemB = useProblemB(state);
  const assets = { a: useAsset(), b: useAssetB() };
  const shown = useStore(player.state, (current) => current.shown);
  const panes = panesOf(state);
  if (state.compare?.mode === 'diff') {
    return problemB === null ? null : <Tag box={panes[0].area} text={problemB ?? 'Opening B…'} atEnd />;
  }
  const parts = { a: shown, b: shownB(shown, state) };
  return (
    <>
      {panes.map((pane) => {
        const [asset, part] = [assets[pane.side], parts[pane.side]];
        const box = overlapOf(pictureFrame(state, pane), pane.visible);
        if (!asset || !box) return null;
        const number = part?.picture ? ` · ${asset.timing.startFrame + part.index}` : '';
        const guessed = pane.side === 'b' && shown && matchedCuts(state)?.placeOf(shown.index).status === 'unsure';
        const atEnd = pane.side === 'b' && state.compare?.mode === 'wipe';
        return (
          <Tag
            key={pane.side}
            box={box}
            text={`${pane.side.toUpperCase()} ${asset.name}${number}${guessed ? ' · unsure' : ''}`}
            atEnd={atEnd}
          />
        );
      })}
    </>
  );
}

/** Says why a pane has no picture. A's notice also covers the system player's view, which shows some other frame. */
export function PaneNotices(): ReactElement {
  const { stage, player } = useReview();
  const state = useStore(stage.state);
  const problemA = useStore(player.state, ({ shown }) => shown?.problem);
  const problemB = useProblemB(state);
  return (
    <>
      {panesOf(state).map((pane) =>
        pane.side === 'a' ? (
          <Cover key="a" box={pane.visible} problem={problemA} color={colors.stage} />
        ) : (
          <Cover key="b" box={overlapOf(pane.frame, pane.visible)} problem={problemB} color="black" />
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
  problem: { maxWidth: 420, paddingHorizontal: space.l, textAlign: 'center' },
  tag: {
    margin: space.xs,
    paddingHorizontal: 6,
    borderRadius: 4,
    overflow: 'hidden',
    fontSize: 11,
    backgroundColor: colors.background,
  },
});
