import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';

import { useT } from '@/i18n';
import type { StackParams } from '@/parts/routes';
import { useUpdate } from '@/platform/updates';
import { leaveNoticeBehind } from '@/store/notice';
import { useColours } from '@/ui/theme';

import { linking } from './linking';
import { ScreenFrame } from './screen-frame';
import { preloadScreens, PUSHED_SCREENS } from './screens';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function Navigation(): ReactElement {
  const t = useT();
  const { ground } = useColours();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  const updateWaits = useUpdate() !== null;
  // Chromium can leave an accepted update stuck if a request reaches the old service worker as it stops.
  useEffect(() => (updateWaits ? undefined : preloadScreens()), [updateWaits]);

  return (
    <NavigationContainer
      linking={linking}
      onStateChange={leaveNoticeBehind}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="tabs" component={Tabs} />
        <Stack.Group screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}>
          {Object.entries(PUSHED_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name as keyof typeof PUSHED_SCREENS} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
