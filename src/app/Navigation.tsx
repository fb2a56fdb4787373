import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ImportHost } from '@/screens/import/ImportHost';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { ReviewScreen } from '@/screens/review/ReviewScreen';
import type { StackRoutes, TabRoutes } from '@/screens/routes';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TransferScreen } from '@/screens/transfer/TransferScreen';
import { colors } from '@/ui/theme';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const { background, text, line } = colors;
const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: text, text, background, card: background, border: line },
};

/** In a browser each screen has an address, so that a reload comes back to it. */
const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Library: '', Transfer: 'transfer', Settings: 'settings' } },
      Review: 'review/:projectId',
    },
  },
};

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Transfer" component={TransferScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigation(): ReactElement {
  const navigation = useNavigationContainerRef<StackRoutes>();
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => 'Frame Review' }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {/* A swipe from the edge would fight with scrubbing and panning. */}
        <Stack.Screen name="Review" component={ReviewScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
      <ImportHost onOpen={(projectId) => navigation.navigate('Review', { projectId })} />
    </NavigationContainer>
  );
}
