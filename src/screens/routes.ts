import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = { Library: undefined; Transfer: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Review: { projectId: string; playlistId?: string; playThrough?: boolean };
};

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
