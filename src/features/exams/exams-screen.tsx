import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChartLine from 'lucide-react-native/icons/chart-line';

import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { type ScrollViewInstance, View } from 'react-native';

import { countRows, type Table } from '@/domain/data/table';
import { papersBySchool } from '@/domain/exams/papers';
import { mocksInOrder } from '@/domain/exams/records';
import type { ExamKind, ExamRecord } from '@/domain/exams/schema';
import type { Fit } from '@/domain/fit/fit';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { useData } from '@/store/use-data';
import { useFits } from '@/store/use-fits';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Heading } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';

import { FitPanel } from './fit/fit-panel';
import { MockGraph } from './mocks/mock-graph';
import { PaperBars } from './papers/paper-bars';
import { PaperGrid } from './papers/paper-grid';
import { ScoreForm, useKindOptions } from './scores/score-form';
import { ScoreList } from './scores/score-list';

function Actions({ kind, onSaved }: { kind: ExamKind; onSaved: (kind: ExamKind) => void }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const [adding, setAdding] = useState(false);
  return (
    <Row wrap>
      <Button
        small
        style={{ alignSelf: 'stretch' }}
        label={t('exams.reviewPaper')}
        onPress={() => navigation.navigate('paperReview')}
      />
      <Button grow kind="primary" icon={Plus} label={t('exams.addScore')} onPress={() => setAdding(true)} />
      {adding && <ScoreForm start={{ kind }} onSaved={onSaved} onClose={() => setAdding(false)} />}
    </Row>
  );
}

interface ScoresProps {
  kind: ExamKind;
  records: Table<ExamRecord>;
  fits: readonly Fit[];
}

const Scores = memo(function Scores({ kind, records, fits }: ScoresProps): ReactElement {
  return (
    <Column gap="xl">
      {kind === 'mock' ? (
        <MockGraph mocks={mocksInOrder(records)} fits={fits} />
      ) : (
        <PaperBars schools={papersBySchool(records)} fits={fits} />
      )}
      {kind === 'past' && <PaperGrid papers={papersBySchool(records)} />}
      <ScoreList kind={kind} records={records} />
    </Column>
  );
});

export function ExamsScreen({ pasteButton }: { pasteButton: ReactNode }): ReactElement {
  const t = useT();
  const kinds = useKindOptions();
  // A tap is painted first, and the panel and graphs follow it.
  const fits = useDeferredValue(useFits());
  const records = useDeferredValue(useData((data) => data.examRecords));
  const hasScores = countRows(records) > 0;
  const [chosenKind, setKind] = useState<ExamKind>();
  const kind = chosenKind ?? (hasScores && mocksInOrder(records).length === 0 ? 'past' : 'mock');
  const drawnKind = useDeferredValue<ExamKind | null>(kind, null);
  const blank = !hasScores && fits.length === 0;

  const scroller = useRef<ScrollViewInstance>(null);
  const panelHeight = useRef(0);
  // On a phone, a few schools are enough to push the graphs off the screen.
  const toGraphs = !useIsWide() && hasScores && fits.length > 2 && (
    <Button
      small
      kind="quiet"
      icon={ArrowDown}
      label={t('exams.toGraphs')}
      onPress={() => scroller.current?.scrollTo({ y: panelHeight.current + space.xl })}
    />
  );

  const scores = (
    <Column gap="xl">
      <Column>
        <Segmented label={t('exams.view')} options={kinds} value={kind} onChange={setKind} />
        {drawnKind && <Scores kind={drawnKind} records={records} fits={fits} />}
      </Column>
      {pasteButton}
    </Column>
  );

  return (
    <Screen
      title={t('exams.title')}
      scrollRef={scroller}
      aside={!blank && scores}
      footer={<Actions kind={kind} onSaved={setKind} />}
    >
      {blank && (
        <EmptyState icon={ChartLine} title={t('exams.empty.title')} hint={t('exams.empty.hint')}>
          {pasteButton}
        </EmptyState>
      )}
      <View onLayout={({ nativeEvent }) => (panelHeight.current = nativeEvent.layout.height)}>
        <Row spread>
          <Heading variant="label" tone="muted">
            {t('exams.fit.title')}
          </Heading>
          {toGraphs}
        </Row>
        <FitPanel fits={fits} />
      </View>
    </Screen>
  );
}
