import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useState } from 'react';

import type { Fit } from '@/domain/fit/fit';
import { type FitLabel, LINE_SCALE, type Scale, SCORE_SCALE } from '@/domain/fit/z-score';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { LineForm } from '@/parts/reference-line-form';
import { dotted } from '@/parts/reference-words';
import { useAppNavigation } from '@/parts/routes';
import { Button } from '@/ui/button';
import { Card, Column, Row, RuledList } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';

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

  if (!scores && !lines) return null;
  return (
    <Column gap="none">
      <Highlight variant="title">{scores || lines}</Highlight>
      {Boolean(scores && lines) && <Text tone="muted">{t('exams.fit.byPercentile', { tally: lines })}</Text>}
      {totalOf('safe') === 0 && (
        <Text tone="muted">{t(scores ? 'exams.fit.noneSafe' : 'exams.fit.noneSafeByLine')}</Text>
      )}
    </Column>
  );
}

function targetsFirst({ headline, target }: Fit): number {
  return headline ? Number(!target) : 2;
}

function AddLine(): ReactElement {
  const t = useT();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button small kind="quiet" icon={Plus} label={t('exams.fit.addLine')} onPress={() => setAdding(true)} />
      {adding && <LineForm onClose={() => setAdding(false)} />}
    </>
  );
}

export const FitPanel = memo(function FitPanel({ fits }: { fits: readonly Fit[] }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const [shown, toggle] = useFirstFew(fits, useIsWide() ? 8 : 3, targetsFirst);
  const [tapped, setTapped] = useState<Fit | null>(null);
  // Its id changes when the school is made a target from its own sheet.
  const open =
    tapped &&
    (fits.find(({ id }) => id === tapped.id) ?? fits.find(({ schoolKey }) => schoolKey === tapped.schoolKey));
  if (tapped && !open) setTapped(null);

  return (
    <Column gap="sm" style={{ paddingTop: space.xs }}>
      <Standing fits={fits} />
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
      <Row wrap spread gap="none">
        <AddLine />
        {fits.some(({ headline }) => headline) && (
          <Text variant="caption" tone="muted">
            {t('exams.fit.disclaimer')}
          </Text>
        )}
      </Row>
      {open && <FitSheet fit={open} onClose={() => setTapped(null)} />}
    </Column>
  );
});
