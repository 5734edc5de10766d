import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useState } from 'react';

import type { Fit } from '@/domain/fit/fit';
import { type FitLabel, LINE_SCALE, type Scale, SCORE_SCALE } from '@/domain/fit/z-score';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { LineForm } from '@/parts/reference-line-form';
import { dotted } from '@/parts/reference-words';
import { useAppNavigation } from '@/parts/routes';
import { useFits } from '@/store/use-fits';
import { Button } from '@/ui/button';
import { Card, Column, Row, RuledList } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Heading, Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';

import { useFirstFew } from '../use-first-few';
import { FitRow } from './fit-row';
import { FitSheet } from './fit-sheet';
import { PublishedBands } from './published-bands';

/** How many schools have each label. Lines are counted apart, since they are on another scale. */
function Standing({ fits }: { fits: readonly Fit[] }): ReactElement | null {
  const t = useT();
  const totalOf = (label: FitLabel): number =>
    fits.filter(({ headline }) => headline?.label === label).length;
  const tally = ({ labels }: Scale): string =>
    dotted(
      ...[...labels]
        .reverse()
        .map((label) => totalOf(label) > 0 && t(`exams.fit.tally.${label}`, { total: totalOf(label) })),
    );
  const scores = tally(SCORE_SCALE);
  const lines = tally(LINE_SCALE) && t('exams.fit.tally.ofLines', { tally: tally(LINE_SCALE) });

  const lacking = fits.filter(({ headline }) => !headline).length;

  if (!scores && !lines) return null;
  return (
    <>
      <Highlight variant="title">{scores || lines}</Highlight>
      {Boolean(scores && lines) && <Text tone="muted">{t('exams.fit.byPercentile', { tally: lines })}</Text>}
      {totalOf('safe') === 0 && (
        <Text tone="muted">{t(scores ? 'exams.fit.noneSafe' : 'exams.fit.noneSafeByLine')}</Text>
      )}
      {lacking > 0 && <Text tone="muted">{t('exams.fit.lacking', { count: lacking })}</Text>}
    </>
  );
}

const Title = memo(function Title({ onToGraphs }: Props): ReactElement {
  const t = useT();
  return (
    <Row spread>
      <Heading variant="label" tone="muted">
        {t('exams.fit.title')}
      </Heading>
      {onToGraphs && (
        <Button small kind="quiet" icon={ArrowDown} label={t('exams.toGraphs')} onPress={onToGraphs} />
      )}
    </Row>
  );
});

const Foot = memo(function Foot({ disclaims }: { disclaims: boolean }): ReactElement {
  const t = useT();
  const [adding, setAdding] = useState(false);
  return (
    <Row wrap spread gap="none">
      <Button small kind="quiet" icon={Plus} label={t('exams.fit.addLine')} onPress={() => setAdding(true)} />
      {disclaims && (
        <Text variant="caption" tone="muted">
          {t('exams.fit.disclaimer')}
        </Text>
      )}
      {adding && <LineForm onClose={() => setAdding(false)} />}
    </Row>
  );
});

/** The student's own targets are shown first, unless only other schools have an answer yet. */
function showingOrder(fits: readonly Fit[]): (fit: Fit) => number {
  const targetsAnswer = fits.some(({ target, headline }) => target && headline);
  return ({ target, headline }) => Number(targetsAnswer ? !target : !headline);
}

interface Props {
  /** Scrolls past the panel, where the graphs are under it. */
  onToGraphs?: () => void;
}

export function FitPanel({ onToGraphs }: Props): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const fits = useFits();
  const [shown, toggle] = useFirstFew(fits, useIsWide() ? 8 : 3, showingOrder(fits));
  const [tapped, setTapped] = useState<Fit | null>(null);
  // Its id changes when the school is made a target from its own sheet.
  const open =
    tapped &&
    (fits.find(({ id }) => id === tapped.id) ?? fits.find(({ schoolKey }) => schoolKey === tapped.schoolKey));
  if (tapped && !open) setTapped(null);

  return (
    <Column gap="sm">
      <Column gap="none">
        <Title onToGraphs={fits.length > 2 ? onToGraphs : undefined} />
        <Standing fits={fits} />
      </Column>
      {fits.length > 0 ? (
        <RuledList>
          {shown.map((fit) => (
            <FitRow key={fit.id} fit={fit} onOpen={setTapped} />
          ))}
          {toggle}
        </RuledList>
      ) : (
        <Card>
          <Row>
            <FitBadge label={null} />
          </Row>
          <Text tone="muted">{t('exams.fit.noSchools')}</Text>
          <Button
            label={t('exams.fit.chooseTargets')}
            onPress={() => navigation.navigate('tabs', { screen: 'goals' })}
          />
        </Card>
      )}
      <PublishedBands startOpen={!fits.some(({ headline }) => headline?.scale === SCORE_SCALE)} />
      <Foot disclaims={fits.some(({ headline }) => headline)} />
      {open && <FitSheet fit={open} onClose={() => setTapped(null)} />}
    </Column>
  );
}
