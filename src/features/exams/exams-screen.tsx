import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { countRows } from '@/domain/data/table';
import { useT } from '@/i18n';
import { BesidePaperReview } from '@/parts/beside-paper-review';
import { Screen } from '@/parts/screen';
import { View } from '@/platform/view';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { space, useIsWide } from '@/ui/theme';

import { FitPanel } from './fit/fit-panel';
import { ScoreForm } from './scores/score-form';
import { ScoresPane } from './scores-pane';
import { ShownKindProvider, useShownKind } from './shown-kind';

function Actions(): ReactElement {
  const t = useT();
  const [kind] = useShownKind();
  const [adding, setAdding] = useState(false);
  return (
    <BesidePaperReview kind={kind === 'past' ? kind : undefined}>
      <Button grow kind="primary" icon={Plus} label={t('exams.addScore')} onPress={() => setAdding(true)} />
      {adding && <ScoreForm start={{ kind }} onClose={() => setAdding(false)} />}
    </BesidePaperReview>
  );
}

export function ExamsScreen({ pasteButton }: { pasteButton: ReactNode }): ReactElement {
  const t = useT();
  const wide = useIsWide();
  const hasScores = useData((data) => countRows(data.examRecords) > 0);
  const hasSchools = useData((data) => countRows(data.targetSchools) + countRows(data.percentileLines) > 0);
  const blank = !hasScores && !hasSchools;

  const scroller = useRef<ScrollViewInstance>(null);
  const panelHeight = useRef(0);
  const toGraphs = (): void => scroller.current?.scrollTo({ y: panelHeight.current + space.xl });

  return (
    <ShownKindProvider>
      <Screen
        title={t('exams.title')}
        scrollRef={scroller}
        aside={!blank && <ScoresPane>{pasteButton}</ScoresPane>}
        footer={<Actions />}
      >
        {blank && (
          <EmptyState icon={ChartLine} title={t('exams.empty.title')} hint={t('exams.empty.hint')}>
            {pasteButton}
          </EmptyState>
        )}
        <View onLayout={({ nativeEvent }) => (panelHeight.current = nativeEvent.layout.height)}>
          <FitPanel blank={blank} onToGraphs={hasScores && !wide ? toGraphs : undefined} />
        </View>
      </Screen>
    </ShownKindProvider>
  );
}
