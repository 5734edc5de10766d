import { intersection } from 'd3-array';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useState } from 'react';

import type { Fit } from '@/domain/fit/fit';
import { SCORE_SCALE } from '@/domain/fit/z-score';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { LineForm } from '@/parts/reference-line-form';
import { useAppNavigation } from '@/parts/routes';
import { useFits } from '@/store/use-fits';
import { Button } from '@/ui/button';
import { Card, Column, Row, RuledList } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';
import { usePaged } from '@/ui/use-paged';

import { FitRow } from './fit-row';
import { FitSheet } from './fit-sheet';
import { useFitWords } from './fit-words';
import { PublishedBands, useAwaitsProfile } from './published-bands';
import { Standing } from './standing';

const Title = memo(function Title({ onToGraphs }: Pick<Props, 'onToGraphs'>): ReactElement {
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

function NoSchools({ blank }: Pick<Props, 'blank'>): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  // The question about track and stream is then the shorter way to an answer.
  if (useAwaitsProfile()) return null;
  if (blank)
    return (
      <Row wrap>
        <FitBadge label={null} />
        <Text variant="caption" tone="muted">
          {t('exams.fit.needs.mock')}
        </Text>
      </Row>
    );
  return (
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
  );
}

/** The student's own targets are shown first, unless only other schools have an answer yet. */
function showingOrder(fits: readonly Fit[]): (fit: Fit) => number {
  const targetsAnswer = fits.some(({ target, headline }) => target && headline);
  return ({ target, headline }) => Number(targetsAnswer ? !target : !headline);
}

interface Props {
  /** Nothing has been entered yet. */
  blank: boolean;
  /** Scrolls past the panel, where the graphs are under it. */
  onToGraphs?: () => void;
}

const Ranking = memo(function Ranking({ fits, blank, onToGraphs }: Props & { fits: readonly Fit[] }) {
  const words = useFitWords();
  const [shown, toggle] = usePaged(fits, useIsWide() ? 8 : 5, showingOrder(fits));
  const [tapped, setTapped] = useState<Fit | null>(null);
  // Its id changes when the school is made a target from its own sheet.
  const open =
    tapped &&
    (fits.find(({ id }) => id === tapped.id) ?? fits.find(({ schoolKey }) => schoolKey === tapped.schoolKey));
  if (tapped && !open) setTapped(null);
  const caveats = shown.flatMap(({ headline }) => (headline ? [words.caveats(headline, 'oldLine')] : []));
  const said = caveats.length > 1 ? [...intersection(...caveats)] : [];

  return (
    <Column gap="sm">
      <Column gap="xs" style={{ paddingBottom: space.xs }}>
        <Title onToGraphs={fits.length > 2 ? onToGraphs : undefined} />
        <Standing fits={fits} />
        {said.length > 0 && (
          <Text variant="caption" tone="caution">
            {said.join('\n')}
          </Text>
        )}
      </Column>
      {fits.length > 0 ? (
        <RuledList>
          {shown.map((fit) => (
            <FitRow key={fit.id} fit={fit} said={said} onOpen={setTapped} />
          ))}
          {toggle}
        </RuledList>
      ) : (
        <NoSchools blank={blank} />
      )}
      <PublishedBands startOpen={!fits.some(({ headline }) => headline?.scale === SCORE_SCALE)} />
      {!blank && <Foot disclaims={fits.some(({ headline }) => headline)} />}
      {open && <FitSheet fit={open} onClose={() => setTapped(null)} />}
    </Column>
  );
});

export function FitPanel(props: Props): ReactElement {
  return <Ranking fits={useFits()} {...props} />;
}
