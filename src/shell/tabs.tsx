import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TimerBar } from '@/features/timer/timer-bar';
import type { TabParams } from '@/parts/routes';
import { InTabsContext } from '@/parts/screen';
import { useIsWide } from '@/ui/theme';

import { ScreenFrame } from './screen-frame';
import { TAB_SCREENS } from './screens';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();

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
        {Object.entries(TAB_SCREENS).map(([name, component]) => (
          <Tab.Screen key={name} name={name as keyof TabParams} component={component} />
        ))}
      </Tab.Navigator>
      {wide && <TimerBar />}
    </InTabsContext>
  );
}
