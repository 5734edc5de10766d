import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useSetting } from '@/store/use-data';
import { Meter } from '@/ui/charts/meter';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';

/** A day's minutes against the daily goal. Nothing while no goal is set. */
export function GoalMeter({ minutes }: { minutes: number }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const { good } = useColours();
  const goal = useSetting('dailyGoalMinutes');
  if (goal === null) return null;
  const met = minutes >= goal;
  return (
    <Row gap="md">
      <Column grow>
        <Meter share={minutes / goal} colour={met ? good : undefined} />
      </Column>
      <Text variant="caption" tone={met ? 'good' : 'muted'}>
        {met ? t('timer.goalMet') : t('timer.goalOf', { goal: formats.duration(goal) })}
      </Text>
    </Row>
  );
}
