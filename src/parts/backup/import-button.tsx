import type { TFunction } from 'i18next';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';

import { withLookOf } from '@/domain/backup/keep-look';
import type { Pace } from '@/domain/backup/pace';
import { type Backup, readBackup } from '@/domain/backup/read-backup';
import { Refusal } from '@/domain/backup/read-tables';
import type { Data } from '@/domain/data/data';
import { wallDay } from '@/domain/instant';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { problemText } from '@/i18n/problem-text';
import { now } from '@/platform/clock';
import { pickTextFile } from '@/platform/files';
import { noteBackup } from '@/store/backup-notes';
import { dismissNotice } from '@/store/notice';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Column } from '@/ui/layout';

import { JobProgress } from './job-progress';
import { ReplaceSheet } from './replace-sheet';
import { useJob } from './use-job';

const NAMES_SHOWN = 5;
const NAME_LENGTH = 60;

function quoted(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > NAME_LENGTH ? `${text.slice(0, NAME_LENGTH)}…` : text;
}

function refusalText({ problem, place }: Refusal, t: TFunction): string {
  const where = joined([
    place && t('settings.import.row', { table: place.table, row: place.row }),
    place?.id && `id ${quoted(place.id)}`,
    place?.value === undefined ? problem.field : `${problem.field} = ${quoted(place.value)}`,
  ]);
  return joined([t('settings.import.refused'), where, problemText(problem)], '\n');
}

function ignoredText({ ignored }: Backup, t: TFunction): string | undefined {
  if (ignored.length === 0) return undefined;
  const names = ignored.slice(0, NAMES_SHOWN).map((name) => name.slice(0, NAME_LENGTH));
  return t('settings.import.ignored', { count: ignored.length, names: names.join(', ') });
}

interface Props {
  current: Data;
  primary?: boolean;
  /** Resolves once the data is on disk. */
  replace: (incoming: Data, pace: Pace) => Promise<void>;
}

/** Picks a backup, checks all of it, and shows what it holds before anything is replaced. */
export function ImportButton({ current, primary, replace }: Props): ReactElement {
  const t = useT();
  const job = useJob();
  const [result, setResult] = useState<Backup | Refusal | null>(null);

  const choose = async (): Promise<void> => {
    // Outside the job, since not every browser says when its file dialog was cancelled.
    const picking = pickTextFile();
    if ((await picking.catch(() => true)) === null) return;
    dismissNotice();
    setResult(null);
    job.run(async (pace) => {
      const file = await picking;
      if (file) setResult(await readBackup(file, { today: wallDay(now()), pace }));
    });
  };

  const importBackup = async ({ data, exportedAt }: Backup, pace: Pace): Promise<void> => {
    await replace(data.settings.size === 0 ? withLookOf(current, data) : data, pace);
    noteBackup(exportedAt === null ? null : Date.parse(exportedAt));
  };

  return (
    <Column gap="sm">
      <Button
        icon={Download}
        kind={primary ? 'primary' : 'secondary'}
        label={t('settings.import.button')}
        disabled={job.running}
        onPress={() => void choose()}
      />
      {job.share !== null && <JobProgress label={t('settings.import.checking')} share={job.share} />}
      {job.failed && <Callout status="bad" text={t('problems.fileUnreadable')} />}
      {result instanceof Refusal && <Callout status="bad" text={refusalText(result, t)} />}
      {result && !(result instanceof Refusal) && (
        <ReplaceSheet
          title={t('settings.import.title')}
          madeAt={result.exportedAt}
          warning={ignoredText(result, t)}
          current={current}
          incoming={result.data}
          replace={(pace) => importBackup(result, pace)}
          onClose={() => setResult(null)}
        />
      )}
    </Column>
  );
}
