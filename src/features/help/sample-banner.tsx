import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { leaveSample, useIsSample } from '@/store/planner';
import { Button } from '@/ui/button';
import { Strip } from '@/ui/strip';

export function SampleBanner(): ReactElement | null {
  const t = useT();
  if (!useIsSample()) return null;
  return (
    <Strip text={t('help.sample.banner')}>
      <Button small kind="quiet" label={t('help.sample.leave')} onPress={leaveSample} />
    </Strip>
  );
}
