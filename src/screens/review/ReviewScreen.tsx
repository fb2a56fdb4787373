import { useRoute, type RouteProp } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { colors } from '@/ui/theme';
import { messageOf } from '@/ui/toast';
import type { StackRoutes } from '../routes';
import { TitleBar } from './layout/TitleBar';
import { Workspace } from './layout/Workspace';
import { ReviewContext } from './review';
import { RelinkView } from './session/RelinkView';
import { useOpening } from './session/useOpening';

function OpenedProject({ projectId, reopen }: { projectId: string; reopen(): void }): ReactElement {
  const opening = useOpening(projectId);
  switch (opening.phase) {
    case 'ready':
      return (
        <ReviewContext value={opening.review}>
          <Workspace />
        </ReviewContext>
      );
    case 'missing':
      return <RelinkView project={opening.project} assetId={opening.assetId} onRelinked={reopen} />;
    case 'loading':
      return (
        <>
          <TitleBar />
          <View style={styles.middle}>
            <ActivityIndicator aria-label="Opening the project" color={colors.secondary} />
          </View>
        </>
      );
    case 'failed':
      return (
        <>
          <TitleBar />
          <Notice icon={CircleAlert} title="This project did not open" text={messageOf(opening.error)}>
            <Button name="Try again" look="primary" onPress={reopen} />
          </Notice>
        </>
      );
  }
}

export function ReviewScreen(): ReactElement {
  const { projectId } = useRoute<RouteProp<StackRoutes, 'Review'>>().params;
  const [attempt, setAttempt] = useState(0);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <OpenedProject key={`${projectId} ${attempt}`} projectId={projectId} reopen={() => setAttempt(attempt + 1)} />
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  middle: { flex: 1, justifyContent: 'center', backgroundColor: colors.stage },
});
