import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { lazy, type ReactElement } from 'react';

import { TimerBar } from '@/features/timer/timer-bar';
import type { TabParams } from '@/parts/routes';
import { InTabsContext } from '@/parts/screen';
import { useIsWide } from '@/ui/theme';

import { TodayPage } from './pages/today-page';
import { ScreenFrame } from './screen-frame';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();

const ProgressPage = lazy(() => import('@/features/progress/progress-screen'));
const MistakesPage = lazy(() => import('@/features/mistakes/mistakes-screen'));
const ExamsPage = lazy(() => import('./pages/exams-page'));
const GoalsPage = lazy(() => import('@/features/goals/goals-screen'));

export function Tabs(): ReactElement {
  const wide = useIsWide();
  return (
    <InTabsContext value>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        tabBar={(props) => (
          <>
            {!wide && <TimerBar />}
            <TabBar {...props} rail={wide} />
          </>
        )}
      >
        <Tab.Screen name="today" component={TodayPage} />
        <Tab.Screen name="progress" component={ProgressPage} />
        <Tab.Screen name="mistakes" component={MistakesPage} />
        <Tab.Screen name="exams" component={ExamsPage} />
        <Tab.Screen name="goals" component={GoalsPage} />
      </Tab.Navigator>
      {wide && <TimerBar />}
    </InTabsContext>
  );
}
