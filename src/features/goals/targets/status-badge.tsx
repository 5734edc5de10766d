import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { TargetFacts } from '@/domain/targets/list';
import type { TargetStatus } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { Badge, type Status } from '@/ui/marks';

const TONES: Partial<Record<TargetStatus, Status>> = {
  stage1: 'good',
  offer: 'good',
  lateOffer: 'good',
  registered: 'good',
  waiting: 'caution',
};

export function statusText({ status, waitingNumber }: TargetFacts, t: TFunction): string {
  return status === 'waiting' && waitingNumber !== null
    ? t('goals.status.waitingAt', { number: waitingNumber })
    : t(`goals.status.names.${status}`);
}

export function StatusBadge({ target }: { target: TargetFacts }): ReactElement {
  return <Badge label={statusText(target, useT())} status={TONES[target.status]} />;
}
