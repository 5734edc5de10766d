import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { countRows } from '@/domain/data/table';
import { mistakesCsv, scoresCsv, type SheetWords, studyTimeCsv } from '@/domain/sheets/write-csv';
import { useT } from '@/i18n';
import { saveTextFile, type TextFile } from '@/platform/files';
import { showNotice } from '@/store/notice';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Icon } from '@/ui/icon';
import { RuledList, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

const EXPORTS = [
  { name: 'scores', table: 'examRecords', write: scoresCsv },
  { name: 'mistakes', table: 'mistakes', write: mistakesCsv },
  { name: 'time', table: 'studySessions', write: studyTimeCsv },
] as const;

export function CsvExports(): ReactElement | null {
  const t = useT();
  const today = useToday();
  const data = useData((all) => all);
  const identify = useSchoolIdentity();
  const offered = EXPORTS.filter(({ table }) => data[table].size > 0);
  if (offered.length === 0) return null;

  const save = async ({ name, write }: (typeof EXPORTS)[number]): Promise<void> => {
    const words: SheetWords = {
      columns: t('sheets.columns', { returnObjects: true }),
      values: t('sheets.values', { returnObjects: true }),
      schoolName: (schoolId) => identify(schoolId).name,
    };
    const file: TextFile = {
      name: `transfer-planner-${name}-${today}.csv`,
      mimeType: 'text/csv',
      write: (append) => append(write(data, words)),
    };
    try {
      const outcome = await saveTextFile(file);
      if (outcome === 'saved' || outcome === 'downloading')
        showNotice(t(`sheets.export.${outcome}`, { name: file.name }));
    } catch {
      showNotice(t('sheets.export.failed'), 'refusal');
    }
  };

  return (
    <Section title={t('sheets.title')} caption={t('sheets.caption')}>
      <RuledList>
        {offered.map((sheet) => (
          <ListRow
            key={sheet.name}
            title={t(`sheets.export.${sheet.name}`)}
            detail={t('sheets.export.rows', { count: countRows(data[sheet.table]) })}
            trailing={<Icon glyph={Download} tone="muted" />}
            onPress={() => void save(sheet)}
          />
        ))}
      </RuledList>
    </Section>
  );
}
