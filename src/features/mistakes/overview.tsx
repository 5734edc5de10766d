import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';

import { type Filter, NO_FILTER } from '@/domain/mistakes/filter';
import { DEFAULT_PERIOD, type Period, PERIODS } from '@/domain/mistakes/period';
import { summarise } from '@/domain/mistakes/tally';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { useSpan } from '@/store/use-span';
import { Button } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';

import { ResolvePrompt } from './resolve-prompt';
import { TopReasons } from './top-reasons';
import { TypeBars } from './type-bars';
import { usePeriodName } from './use-names';

interface Props {
  subjectId: string | null;
  reasonId: string | null;
  /** A tapped card or bar asks for the very mistakes that it counted. */
  onShow: (filter: Filter) => void;
}

export const Overview = memo(function Overview({ subjectId, reasonId, onShow }: Props): ReactElement {
  const t = useT();
  const periodName = usePeriodName();
  // A save closes its sheet first, and the cards and bars follow.
  const mistakes = useDeferredValue(useData((data) => data.mistakes));
  const [period, setPeriod] = useState<Period>(DEFAULT_PERIOD);
  const [choosing, setChoosing] = useState(false);
  const span = useSpan(period);
  const summary = useMemo(() => summarise(mistakes, span, subjectId), [mistakes, span, subjectId]);
  const show = useCallback(
    (part: Partial<Filter>) => onShow({ ...NO_FILTER, subjectId, period, ...part }),
    [onShow, subjectId, period],
  );

  return (
    <Column gap="xl">
      <Section
        title={t('mistakes.top.title')}
        action={
          <Button
            small
            kind="quiet"
            icon={ChevronDown}
            label={periodName(period)}
            aria-label={t('mistakes.period.change', { period: periodName(period) })}
            aria-expanded={choosing}
            onPress={() => setChoosing(!choosing)}
          />
        }
      >
        {choosing && (
          <Segmented
            label={t('mistakes.period.label')}
            options={PERIODS.map((value) => ({ value, label: periodName(value) }))}
            value={period}
            onChange={setPeriod}
          />
        )}
        {summary.total === 0 ? (
          <Text tone="muted">{t('mistakes.top.none')}</Text>
        ) : (
          <TopReasons tallies={summary.reasons} selectedId={reasonId} onPress={show} />
        )}
        <ResolvePrompt />
      </Section>
      {summary.total > 0 && <TypeBars summary={summary} period={periodName(period)} onPress={show} />}
    </Column>
  );
});
