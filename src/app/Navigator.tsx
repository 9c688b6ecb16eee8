import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigation,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { OwnerButton } from '@/features/profiles/ui/components/OwnerButton';
import { CriticalReadingNotice } from '@/features/readings/ui/components/CriticalReadingNotice';
import { LogbookOwnerContext } from '@/shared/ui/PageHeader';
import { usePalette, useScheme } from '@/shared/ui/theme/useTheme';

import { CrashBoundary } from './CrashBoundary';
import { navigationRef, WantedNavigation } from './navigateFor';
import { PAGE_PATHS, TAB_PATHS, type PageRoutes, type StackRoutes, type TabRoutes } from './routes';
import { lazyScreen } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = (Object.keys(TAB_PATHS) as (keyof TabRoutes)[]).map((name) => (
  <Tab.Screen key={name} name={name} getComponent={lazyScreen(name)} />
));
const PAGES = (Object.keys(PAGE_PATHS) as (keyof PageRoutes)[]).map((name) => (
  <Stack.Screen key={name} name={name} getComponent={lazyScreen(name)} />
));

const OWNER = <OwnerButton />;
const CRITICAL_NOTICE = <CriticalReadingNotice />;
const TITLE = { formatter: () => 'BP Sugar Logbook' };

// In a browser a covered page would lose its size, and a long list on it its place. Under a
// see-through page it keeps both, and `ScreenFrame` hides it.
const PAGE_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

// Paths are for browsers. On a phone no other app can open a screen by link.
const LINKING: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...PAGE_PATHS } },
};

function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  // A browser would let the keyboard wander into a tab that is out of sight.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View className={hidden ? 'flex-1 [content-visibility:hidden]' : 'flex-1'}>
      <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </CrashBoundary>
    </View>
  );
}

const framed = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenFrame>{children}</ScreenFrame>
);

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          {CRITICAL_NOTICE}
          <TabBar {...props} />
        </>
      )}
      screenLayout={framed}
      screenOptions={{ headerShown: false }}
    >
      {TABS}
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: palette.page, primary: palette.link },
  };
  const [ready, setReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={LINKING}
      documentTitle={TITLE}
      onReady={() => setReady(true)}
    >
      <LogbookOwnerContext value={OWNER}>
        <Stack.Navigator screenLayout={framed} screenOptions={PAGE_OPTIONS}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {PAGES}
        </Stack.Navigator>
      </LogbookOwnerContext>
      {ready && <WantedNavigation />}
    </NavigationContainer>
  );
}
