import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement, useMemo } from 'react';

import { useT } from '@/i18n';
import type { StackParams } from '@/parts/routes';
import { useColours } from '@/ui/theme';

import { linking } from './linking';
import { ScreenFrame } from './screen-frame';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

const PUSHED_SCREENS = {
  timer: lazy(() => import('@/features/timer/timer-screen')),
  studyTime: lazy(() => import('@/features/timer/study-time-screen')),
  resolve: lazy(() => import('@/features/mistakes/resolve-screen')),
  paperReview: lazy(() => import('@/features/review/paper-review-screen')),
  school: lazy(() => import('@/features/goals/school-screen')),
  examEve: lazy(() => import('@/features/goals/exam-eve-screen')),
  settings: lazy(() => import('./pages/settings-page')),
  help: lazy(() => import('@/features/help/help-screen')),
};

export function Navigation(): ReactElement {
  const t = useT();
  const { ground } = useColours();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  return (
    <NavigationContainer
      linking={linking}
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
