import { memo, type ReactElement, type ReactNode, useDeferredValue } from 'react';

import { papersBySchool } from '@/domain/exams/papers';
import { mocksInOrder } from '@/domain/exams/records';
import { useT } from '@/i18n';
import { Stowed } from '@/platform/backstage';
import { useData } from '@/store/use-data';
import { Column } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';

import { MockGraph } from './mocks/mock-graph';
import { PaperBars } from './papers/paper-bars';
import { PaperGrid } from './papers/paper-grid';
import { ScoreList } from './scores/score-list';
import { useKindOptions, useShownKind } from './shown-kind';

const KindSwitch = memo(function KindSwitch(): ReactElement {
  const t = useT();
  const [kind, setKind] = useShownKind();
  return <Segmented label={t('exams.view')} options={useKindOptions()} value={kind} onChange={setKind} />;
});

/** The graphs and the scores behind them. What is at the top of the screen is painted first, and they follow. */
export function ScoresPane({ children }: { children: ReactNode }): ReactElement | null {
  const [kind] = useShownKind();
  const records = useDeferredValue(
    useData((data) => data.examRecords),
    null,
  );
  const kindBelow = useDeferredValue(kind);

  if (!records) return null;
  return (
    <>
      <Column>
        <KindSwitch />
        {/* The other graph stays ready, and keeps its period and measure. */}
        <Column gap="none">
          <Stowed hidden={kind !== 'mock'}>
            <MockGraph mocks={mocksInOrder(records)} />
          </Stowed>
          <Stowed hidden={kind !== 'past'}>
            <PaperBars schools={papersBySchool(records)} />
          </Stowed>
        </Column>
      </Column>
      {kindBelow === 'past' && <PaperGrid papers={papersBySchool(records)} />}
      <ScoreList kind={kindBelow} records={records} />
      {children}
    </>
  );
}
