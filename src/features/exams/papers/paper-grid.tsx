import { range } from 'd3-array';
import { memo, type ReactElement, useState } from 'react';

import { type Attempts, lastSat, latestPaperYear } from '@/domain/exams/papers';
import { FIRST_YEAR } from '@/domain/fit/schema';
import { schoolKey } from '@/domain/schools/identity';
import { allTargets } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsLargeText } from '@/ui/theme';
import { usePaged } from '@/ui/use-paged';

import { Pager } from '../pager';
import { SchoolName } from '../school-name';
import { ScoreForm } from '../scores/score-form';
import type { ScoreStart } from '../scores/score-values';
import { PaperCell } from './paper-cell';

// Five cells stay a thumb wide on the smallest phone.
const COLUMNS = { usual: 5, largeText: 3 };

/** 회독표: each target and each school with a paper, by 학년도. */
export const PaperGrid = memo(function PaperGrid({
  papers,
}: {
  papers: ReadonlyMap<string, Attempts>;
}): ReactElement | null {
  const t = useT();
  const identify = useSchoolIdentity();
  const targets = useData(allTargets);
  const latest = latestPaperYear(useToday());
  const columns = useIsLargeText() ? COLUMNS.largeText : COLUMNS.usual;
  const [yearsBack, setYearsBack] = useState(0);
  const [entering, setEntering] = useState<ScoreStart | null>(null);
  const [schools, toggle] = usePaged(
    [...new Set([...targets.map(schoolKey), ...papers.keys()])],
    5,
    (key) => -lastSat(papers.get(key)),
  );

  if (schools.length === 0) return null;
  const first = Math.max(FIRST_YEAR, latest - yearsBack - columns + 1);
  const years = range(first, first + columns);

  return (
    <Section
      title={t('exams.papers.grid')}

      action={
        <Pager
          onEarlier={first > FIRST_YEAR ? () => setYearsBack(yearsBack + columns) : null}
          onLater={yearsBack > 0 ? () => setYearsBack(yearsBack - columns) : null}
        />
      }
    >
      <Card>
        <Row gap="xs">
          {years.map((year) => (
            <Text key={year} variant="label" tone="muted" centred style={{ flex: 1 }}>
              {year}
            </Text>
          ))}
        </Row>
        {schools.map((key) => {
          const { shortName, colour } = identify(key);
          const unseen = years.filter((year) => !papers.get(key)?.has(year)).length;
          return (
            <Column key={key} gap="xs">
              <Row spread wrap>
                <SchoolName name={shortName} colour={colour} />
                <Text variant="caption" tone="muted" style={{ flexShrink: 0 }}>
                  {unseen > 0 ? t('exams.papers.unseenCount', { total: unseen }) : t('exams.papers.allSeen')}
                </Text>
              </Row>
              <Row gap="xs">
                {years.map((year) => (
                  <PaperCell
                    key={year}
                    schoolId={key}
                    schoolName={shortName}
                    year={year}
                    attempts={papers.get(key)?.get(year)}
                    onEnter={setEntering}
                  />
                ))}
              </Row>
            </Column>
          );
        })}
      </Card>
      {toggle}
      <Text variant="caption" tone="muted">
        {t('exams.papers.gridHint')}
      </Text>
      {entering && <ScoreForm start={entering} onClose={() => setEntering(null)} />}
    </Section>
  );
});
