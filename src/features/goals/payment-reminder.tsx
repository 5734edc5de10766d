import type { ReactElement } from 'react';

import { missingStep } from '@/domain/season/standing';
import { allTargets } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { ListRow } from '@/ui/list-row';
import { Swatch } from '@/ui/marks';

import { useTargetName } from './use-target-name';

/** An offer lapses unless it is paid for, often within a day. Enrolling anywhere ends the reminder. */
export function PaymentReminder(): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const nameOf = useTargetName();
  const now = useMinute();
  const targets = useData(allTargets);
  const target = targets.find((other) => missingStep(other, now) === 'payment');
  if (!target || targets.some(({ status }) => status === 'registered')) return null;
  return (
    <ListRow
      tone="caution"
      title={`${nameOf(target)} · ${t('goals.season.missing.payment')}`}
      leading={<Swatch colour={target.themeColor} size={10} />}
      onPress={() => navigation.navigate('school', { targetId: target.id })}
    />
  );
}
