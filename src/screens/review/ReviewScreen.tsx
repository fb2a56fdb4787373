import { useRoute, type RouteProp } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { ProjectCard } from '@/library/library';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { colors } from '@/ui/theme';
import { messageOf, showError } from '@/ui/toast';
import { useLibrary } from '../LibraryContext';
import { useAppNavigation, type StackRoutes } from '../routes';
import { TitleBar } from './layout/TitleBar';
import { Workspace } from './layout/Workspace';
import { ReviewContext } from './review';
import { BareTitleBar } from './session/BareTitleBar';
import { reviewsClosed, type Opened } from './session/openReview';
import { RelinkView } from './session/RelinkView';
import { reviewScreens } from './session/reviewScreens';
import { SittingContext, createSitting } from './session/sitting';
import { useOpening } from './session/useOpening';

function Loading(): ReactElement {
  return (
    <>
      <TitleBar />
      <View style={styles.middle}>
        <ActivityIndicator aria-label="Opening the project" color={colors.secondary} />
      </View>
    </>
  );
}

/** Changes whenever the project needs another clip: for another version, or other sound. */
function clipKey(cards: readonly ProjectCard[], projectId: string): string {
  const asset = cards.find(({ project }) => project.id === projectId)?.asset;
  // Attached sound is laid along the frames at the version's rate.
  return JSON.stringify([projectId, asset?.id, asset?.audio && [asset.audio, asset.timing.rate]]);
}

function OpenedProject({ projectId }: { projectId: string }): ReactElement {
  const clip = useStore(useLibrary().cards, (cards) => clipKey(cards, projectId));
  const [attempt, setAttempt] = useState(0);
  const shown = useOpening(projectId, `${clip} ${attempt}`);
  return shown ? (
    <Outcome key={shown.key} opening={shown.opened} reopen={() => setAttempt(attempt + 1)} />
  ) : (
    <Loading />
  );
}

function Outcome({ opening, reopen }: { opening: Opened; reopen(): void }): ReactElement {
  switch (opening.phase) {
    case 'ready':
      return (
        <ReviewContext value={opening.review}>
          <Workspace />
        </ReviewContext>
      );
    case 'missing':
      return <RelinkView {...opening} onRelinked={reopen} />;
    case 'failed':
      return (
        <>
          {opening.project ? <BareTitleBar project={opening.project} /> : <TitleBar />}
          <Notice icon={CircleAlert} title="This project did not open" text={messageOf(opening.error)}>
            <Button name="Try again" look="primary" onPress={reopen} />
          </Notice>
        </>
      );
  }
}

export function ReviewScreen(): ReactElement {
  const { projectId, playlistId, playThrough } = useRoute<RouteProp<StackRoutes, 'Review'>>().params;
  const navigation = useAppNavigation();
  const [interlude, setInterlude] = useState<{ work(): Promise<void> } | null>(null);
  const [sitting] = useState(() =>
    createSitting(
      {
        projectId,
        playlistId,
        playThrough: !!playThrough,
      },
      {
        show: (shot) => navigation.setParams(shot),
        whileClosed: (work) => setInterlude({ work }),
      },
    ),
  );
  useEffect(() => sitting.state.setState({ projectId, playlistId }), [sitting, projectId, playlistId]);
  const library = useLibrary();
  // The project, and so each version's Undo, stays in memory between one Review of it and the next.
  useEffect(() => {
    // The Review itself says why a project does not open.
    const holding = library.openProject(projectId).catch(() => null);
    return () => void holding.then((project) => project?.close());
  }, [library, projectId]);
  useEffect(() => {
    reviewScreens.setState((count) => count + 1);
    return () => reviewScreens.setState((count) => count - 1);
  }, []);
  // A reload must not start playing again.
  useEffect(() => void (playThrough && navigation.setParams({ playThrough: undefined })), [navigation, playThrough]);
  useEffect(() => {
    if (interlude)
      void reviewsClosed()
        .then(interlude.work)
        .catch(showError)
        .then(() => setInterlude(null));
  }, [interlude]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <SittingContext value={sitting}>
          {interlude ? <Loading /> : <OpenedProject projectId={projectId} />}
        </SittingContext>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  middle: { flex: 1, justifyContent: 'center', backgroundColor: colors.stage },
});
