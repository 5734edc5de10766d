import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';

import { ClockFace } from './clock-face';
import { DayPage } from './day-page';
import { SessionList } from './session-list';
import { TimerControls } from './timer-controls';
import { TimerSubject } from './timer-subject';

/** Only the layout. Each part reads its own data, so that a start, a stop or another day redraws little. */
export default function TimerScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const wide = useIsWide();
  return (
    <Screen
      title={t('timer.title')}
      actions={
        <IconButton
          label={t('timer.views.title')}
          icon={ChartColumn}
          onPress={() => navigation.navigate('studyTime')}
        />
      }
      aside={wide && <DayPage />}
      footer={<TimerControls />}
    >
      <Column gap={wide ? 'xl' : 'sm'}>
        <ClockFace />
        <TimerSubject />
        {!wide && <DayPage />}
      </Column>
      <SessionList />
    </Screen>
  );
}
