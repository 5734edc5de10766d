import { type ReactElement, useState } from 'react';

import { countRecords } from '@/domain/backup/capacity';
import type { Pace } from '@/domain/backup/pace';
import { CORE_TABLES } from '@/domain/backup/read-backup';
import type { Data } from '@/domain/data/data';
import { countRows } from '@/domain/data/table';
import type { Instant } from '@/domain/instant';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { Callout } from '@/ui/callout';
import { Confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

import { JobProgress } from './job-progress';
import { useJob } from './use-job';
import { useMomentText } from './use-moment-text';

function countOthers(data: Data): number {
  return CORE_TABLES.reduce((rest, name) => rest - countRows(data[name]), countRecords(data));
}

function Counts({ current, incoming }: { current: Data; incoming: Data }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const formats = useFormats();
  const lines = [
    ['all', countRecords] as const,
    ...CORE_TABLES.map((name) => [name, (data: Data) => countRows(data[name])] as const),
    ['other', countOthers] as const,
  ].filter(([name, count]) => name === 'all' || count(current) + count(incoming) > 0);

  return (
    <Column gap="none" role="table" aria-label={t('settings.import.counts')}>
      <Row role="row" style={styles.line}>
        {(['kind', 'now', 'after'] as const).map((column) => (
          <Text
            key={column}
            role="columnheader"
            variant="caption"
            tone="muted"
            style={column === 'kind' ? styles.name : styles.count}
          >
            {t(`settings.import.${column}`)}
          </Text>
        ))}
      </Row>
      {lines.map(([name, count]) => (
        <Row key={name} role="row" style={styles.line}>
          <Text role="rowheader" variant={name === 'all' ? 'strong' : 'body'} style={styles.name}>
            {t(`settings.tables.${name}`)}
          </Text>
          <Text role="cell" tone="muted" style={styles.count}>
            {formats.number(count(current))}
          </Text>
          <Text
            role="cell"
            variant="strong"
            tone={count(incoming) < count(current) ? 'bad' : 'ink'}
            style={styles.count}
          >
            {formats.number(count(incoming))}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface Props {
  title: string;
  madeAt: Instant | null;
  warning?: string;
  current: Data;
  incoming: Data;
  replace: (pace: Pace) => Promise<void>;
  onClose: () => void;
}

/** Sets what would come in beside what is there. It closes only once the new data is on disk. */
export function ReplaceSheet({ title, madeAt, warning, replace, onClose, ...data }: Props): ReactElement {
  const t = useT();
  const job = useJob();
  const momentText = useMomentText();
  // The comparison holds still while the data changes under it.
  const [current] = useState(data.current);
  const hasRecords = countRecords(current) > 0;

  return (
    <Confirm
      title={title}
      kind={hasRecords ? 'danger' : 'primary'}
      confirmLabel={t('settings.import.replace')}
      onConfirm={() => job.run((pace) => replace(pace).then(onClose))}
      onCancel={() => !job.running && onClose()}
    >
      {job.share !== null && <JobProgress label={t('settings.import.replacing')} share={job.share} />}
      {job.failed && <Callout status="bad" text={t('settings.import.failed')} />}
      <Column gap="xs">
        {madeAt !== null && (
          <Text variant="strong">
            {t('settings.import.madeAt', { time: momentText(Date.parse(madeAt)) })}
          </Text>
        )}
        {hasRecords && <Text tone="muted">{t('settings.import.kept')}</Text>}
      </Column>
      {warning !== undefined && <Callout status="caution" text={warning} />}
      <Counts current={current} incoming={data.incoming} />
    </Confirm>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { paddingVertical: space.xs + 2, borderBottomWidth: 1, borderColor: colours.line },
  name: { flex: 1 },
  // In large text a figure takes room from the name, and is never broken across lines.
  count: { minWidth: '22%', flexShrink: 0, textAlign: 'right' },
}));
