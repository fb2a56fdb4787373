import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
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
          <View role="alert" style={styles.middle}>
            <Text variant="heading">This project did not open</Text>
            <Text tone="secondary" style={styles.reason}>
              {messageOf(opening.error)}
            </Text>
            <Button name="Try again" look="primary" onPress={reopen} />
          </View>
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
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.l,
    backgroundColor: colors.stage,
  },
  reason: { maxWidth: 480, textAlign: 'center' },
});
