import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { TargetSchool, TargetStatus } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { Badge, type Status } from '@/ui/marks';

const TONES: Partial<Record<TargetStatus, Status>> = {
  stage1: 'good',
  offer: 'good',
  lateOffer: 'good',
  registered: 'good',
  waiting: 'caution',
};

export function statusText({ status, waitingNumber }: TargetSchool, t: TFunction): string {
  return status === 'waiting' && waitingNumber !== null
    ? t('goals.status.waitingAt', { number: waitingNumber })
    : t(`goals.status.names.${status}`);
}

export function StatusBadge({ target }: { target: TargetSchool }): ReactElement {
  return <Badge label={statusText(target, useT())} status={TONES[target.status]} />;
}
