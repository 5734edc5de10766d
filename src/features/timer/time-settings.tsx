import type { ReactElement } from 'react';

import { timeOfDay } from '@/domain/instant';
import { changeSettings } from '@/domain/settings/settings';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { useSetting } from '@/store/use-data';
import { CheckOption } from '@/ui/checkbox';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/field';
import { Card, Rule, Section } from '@/ui/layout';

import { GoalRow } from './goal-row';

const DAY_STARTS = [0, 1, 2, 3, 4, 5, 6].map((hour) => ({ value: hour, label: timeOfDay(hour * 60) }));

export function TimeSettings(): ReactElement {
  const t = useT();
  return (
    <Section title={t('timer.views.title')}>
      <Card gap="sm">
        <Field label={t('timer.settings.dayStart')} hint={t('timer.settings.dayStartHint')}>
          <ChipGroup
            label={t('timer.settings.dayStart')}
            options={DAY_STARTS}
            value={useSetting('dayStartHour')}
            onChange={(dayStartHour) => commitOrTell(changeSettings({ dayStartHour }), t('common.saved'))}
          />
        </Field>
        <Rule />
        <GoalRow />
        <Rule />
        <CheckOption
          label={t('timer.settings.keepAwake')}
          hint={t('timer.settings.keepAwakeHint')}
          checked={useSetting('keepAwake')}
          onChange={(keepAwake) => commitOrTell(changeSettings({ keepAwake }))}
        />
      </Card>
    </Section>
  );
}
