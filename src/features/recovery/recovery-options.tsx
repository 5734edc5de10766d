import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { countRecords } from '@/domain/backup/capacity';
import { type Data, EMPTY_DATA } from '@/domain/data/data';
import { useT } from '@/i18n';
import { ImportButton } from '@/parts/backup/import-button';
import { JobProgress } from '@/parts/backup/job-progress';
import { useJob } from '@/parts/backup/use-job';
import { readWreck, recoverWith, type Wreck } from '@/store/recovery';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Confirm } from '@/ui/confirm';
import { Column, RuledList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

import { RawExportButton } from './raw-export-button';

function ChoiceConfirm({
  wreck,
  data,
  onClose,
}: {
  wreck: Wreck;
  data: Data;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const job = useJob();
  const fresh = data === EMPTY_DATA;
  return (
    <Confirm
      title={t(fresh ? 'settings.recovery.freshTitle' : 'settings.recovery.choiceTitle')}
      message={t('settings.recovery.choiceMessage')}
      confirmLabel={t(fresh ? 'settings.recovery.freshConfirm' : 'settings.recovery.choose')}
      onConfirm={() => job.run((pace) => recoverWith(wreck, data, pace))}
      onCancel={() => !job.running && onClose()}
    >
      {job.share !== null && <JobProgress label={t('settings.import.replacing')} share={job.share} />}
      {job.failed && <Callout status="bad" text={t('settings.import.failed')} />}
    </Confirm>
  );
}

function Choices({ wreck }: { wreck: Wreck }): ReactElement {
  const t = useT();
  const [chosen, setChosen] = useState<Data | null>(null);
  const offers = (['readable', 'previous'] as const).flatMap((kind) => {
    const data = wreck[kind];
    return data && countRecords(data) > 0 ? [{ kind, data }] : [];
  });

  return (
    <>
      {offers.length === 0 ? (
        <Callout status="caution" text={t('settings.recovery.nothing')} />
      ) : (
        <RuledList>
          {offers.map(({ kind, data }) => (
            <ListRow
              key={kind}
              title={t(`settings.recovery.${kind}`)}
              detail={t(`settings.recovery.${kind}Detail`, {
                records: t('settings.records', { count: countRecords(data) }),
              })}
              onPress={() => setChosen(data)}
            />
          ))}
        </RuledList>
      )}
      <Column gap="sm">
        <ImportButton current={wreck.readable} replace={(data, pace) => recoverWith(wreck, data, pace)} />
        <RawExportButton />
      </Column>
      <Button kind="danger" label={t('settings.recovery.fresh')} onPress={() => setChosen(EMPTY_DATA)} />
      {chosen && <ChoiceConfirm wreck={wreck} data={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

/** The ways on from a damaged save file. Nothing is written until one is confirmed. */
export function RecoveryOptions(): ReactElement {
  const t = useT();
  const [wreck, setWreck] = useState<Wreck | 'reading' | 'unreadable'>('reading');
  useEffect(() => void readWreck().then(setWreck, () => setWreck('unreadable')), []);

  if (wreck === 'reading') return <ActivityIndicator aria-label={t('common.loading')} />;
  if (wreck !== 'unreadable') return <Choices wreck={wreck} />;
  return (
    <>
      <Callout status="bad" text={t('settings.blocked.unavailable.message')} />
      <RawExportButton />
    </>
  );
}
