import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { leaveSample, useIsSample } from '@/store/planner';
import { Strip } from '@/ui/strip';

export function SampleBanner(): ReactElement | null {
  const t = useT();
  if (!useIsSample()) return null;
  return (
    <Strip
      text={t('help.sample.banner')}
      actions={[{ label: t('help.sample.leave'), onPress: leaveSample }]}
    />
  );
}
