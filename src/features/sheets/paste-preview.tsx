import type { ReactElement } from 'react';

import { isAhead } from '@/domain/exams/records';
import { joined } from '@/domain/joined';
import type { PastedRow, PastePlan } from '@/domain/sheets/paste-scores';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { problemText } from '@/i18n/problem-text';
import { useToday } from '@/store/use-clock';
import { Column, Row, RuledList } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { usePaged } from '@/ui/use-paged';

/** In the order shown: what needs the student comes first. */
const STATUSES = [
  ['unreadable', 'bad'],
  ['new', 'good'],
  ['entered', 'muted'],
] as const;

function PreviewRow({ row }: { row: PastedRow }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const styles = useStyles();
  const today = useToday();

  if (row.status === 'unreadable') {
    return (
      <Column gap="none" style={styles.row}>
        <Text variant="label" tone="bad" numberOfLines={2}>
          {joined([t('sheets.paste.row', { row: row.number }), row.problem.field])}
        </Text>
        <Text variant="caption">{problemText(row.problem)}</Text>
      </Column>
    );
  }
  const { exam, school, status } = row;
  const tone = status === 'new' ? 'ink' : 'muted';
  const details = [
    status === 'entered' && t('sheets.paste.skipped'),
    school === null ? t('sheets.values.mock') : `${school} ${t('common.admissionYear', { year: exam.year })}`,
    exam.name,
    exam.percentile !== null && t('sheets.paste.percentile', { value: formats.number(exam.percentile) }),
  ];
  return (
    <Row style={styles.row}>
      <Column gap="none" grow>
        <Text variant="label" tone={tone}>
          {formats.fullDay(exam.date)}
        </Text>
        <Text variant="caption" tone="muted">
          {joined(details)}
        </Text>
        {status === 'new' && isAhead(exam.date, today) && (
          <Text variant="caption" tone="caution">
            {t('exams.form.dateAhead')}
          </Text>
        )}
      </Column>
      <Text variant="strong" tone={tone}>
        {`${formats.number(exam.score)} / ${formats.number(exam.maxScore)}`}
      </Text>
    </Row>
  );
}

export function PastePreview({ plan }: { plan: PastePlan }): ReactElement {
  const t = useT();
  const groups = STATUSES.map(([status, tone]) => ({
    status,
    tone,
    rows: plan.rows.filter((row) => row.status === status),
  }));
  const [rows, more] = usePaged(groups.flatMap((group) => group.rows));
  const notes = [
    ['ignored', plan.ignoredColumns],
    ['newSubjects', plan.newSubjects],
    ['newSchools', plan.newSchools],
  ] as const;

  return (
    <Column gap="sm">
      <Row wrap aria-live="polite">
        {groups.map(
          ({ status, tone, rows: { length: count } }) =>
            (count > 0 || status === 'new') && (
              <Badge
                key={status}
                status={count > 0 ? tone : 'muted'}
                label={t(`sheets.paste.${status}`, { count })}
              />
            ),
        )}
      </Row>
      {notes.map(
        ([note, names]) =>
          names.length > 0 && (
            <Text key={note} variant="caption" tone="muted">
              {t(`sheets.paste.${note}`, { names: names.join(', ') })}
            </Text>
          ),
      )}
      {rows.length > 0 && (
        <RuledList>
          {rows.map((row) => (
            <PreviewRow key={row.number} row={row} />
          ))}
        </RuledList>
      )}
      {more}
    </Column>
  );
}

const useStyles = themedStyles(() => ({ row: { paddingVertical: space.sm } }));
