import type { ReactElement } from 'react';

import { madeUpPlanner, TYPICAL_YEAR } from '@/domain/sample/made-up-planner';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { enterSample } from '@/store/planner';
import { useToday } from '@/store/use-clock';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Text } from '@/ui/text';

const SAMPLE_SEED = 2027;

export function SampleOffer(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const today = useToday();
  const navigation = useAppNavigation();

  const lookAround = (): void => {
    enterSample(madeUpPlanner({ today, language, seed: SAMPLE_SEED, size: TYPICAL_YEAR }));
    navigation.popTo('tabs', { screen: 'today' });
  };

  return (
    <Card>
      <Highlight variant="heading">{t('help.sample.title')}</Highlight>
      <Text tone="muted">{t('help.sample.about')}</Text>
      <Button kind="primary" label={t('help.sample.enter')} onPress={lookAround} />
    </Card>
  );
}
