import { memo, type ReactElement, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import type { Table } from '@/domain/data/table';
import { attemptsAt, isPaper } from '@/domain/exams/papers';
import { examsInOrder } from '@/domain/exams/records';
import type { ExamKind, ExamRecord } from '@/domain/exams/schema';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Rule, RuledList, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Swatch } from '@/ui/marks';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { ScoreForm } from './score-form';

const LATEST = 4;

interface RowProps {
  exam: ExamRecord;
  /** Which attempt at its paper it is, or 0 for a mock. */
  attempt: number;
  onEdit: (exam: ExamRecord) => void;
}

const ScoreRow = memo(function ScoreRow({ exam, attempt, onEdit }: RowProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const identify = useSchoolIdentity();
  const school = isPaper(exam) ? identify(exam.schoolId) : null;
  const date = formats.fullDay(exam.date);
  const title = school ? joined([`${school.shortName} ${exam.year}`, exam.name]) : exam.name;

  return (
    <ListRow
      title={title || date}
      detail={joined([
        title && date,
        attempt > 0 && t('exams.papers.attempt', { attempt }),
        exam.percentile !== null &&
          t('exams.list.percentile', { percentile: formats.number(exam.percentile) }),
        exam.minutes !== null && t('common.minutes', { minutes: exam.minutes }),
        exam.leftOutOfFit && t('exams.list.leftOut'),
      ])}
      leading={school && <Swatch colour={school.colour} />}
      trailing={
        <Text variant="strong" style={{ flexShrink: 0 }}>
          {formats.number(exam.score)}
          <Text
            variant="caption"
            tone="muted"
            style={{ fontWeight: '400' }}
          >{` / ${formats.number(exam.maxScore)}`}</Text>
        </Text>
      }
      onPress={() => onEdit(exam)}
    />
  );
});

/** The latest scores of one kind, with all of them a tap away. A row opens its form. */
export const ScoreList = memo(function ScoreList({
  kind,
  records,
}: {
  kind: ExamKind;
  records: Table<ExamRecord>;
}): ReactElement {
  const t = useT();
  const inOrder = examsInOrder(records);
  const exams = useMemo(() => inOrder.filter((exam) => exam.kind === kind).reverse(), [inOrder, kind]);
  const [showingAll, setShowingAll] = useState(false);
  const [editing, setEditing] = useState<ExamRecord | null>(null);
  const form = editing && (
    <ScoreForm start={{ kind: editing.kind }} exam={editing} onClose={() => setEditing(null)} />
  );
  const title = t(`exams.list.${kind}`);
  const rowProps = (exam: ExamRecord): RowProps => ({
    exam,
    attempt: isPaper(exam) ? attemptsAt(records, exam.schoolId, exam.year).indexOf(exam) + 1 : 0,
    onEdit: setEditing,
  });

  return (
    <>
      {exams.length > 0 && (
        <Section
          title={title}
          action={
            exams.length > LATEST && (
              <Button
                small
                kind="quiet"
                label={t('exams.list.seeAll', { total: exams.length })}
                onPress={() => setShowingAll(true)}
              />
            )
          }
        >
          <RuledList>
            {exams.slice(0, LATEST).map((exam) => (
              <ScoreRow key={exam.id} {...rowProps(exam)} />
            ))}
          </RuledList>
        </Section>
      )}
      {showingAll ? (
        <Sheet fill title={title} onClose={() => setShowingAll(false)}>
          <FlatList
            windowSize={5}
            data={exams}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ScoreRow {...rowProps(item)} />}
            ItemSeparatorComponent={Rule}
          />
          {form}
        </Sheet>
      ) : (
        form
      )}
    </>
  );
});
