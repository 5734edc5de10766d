import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';

import { papersBySchool } from '@/domain/exams/papers';
import { schoolKey } from '@/domain/schools/identity';
import { searchSchools } from '@/domain/schools/search-schools';
import { searchMatcher } from '@/domain/search';
import { allTargets } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useSchools } from '@/store/catalogue';
import { useData } from '@/store/use-data';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Chip, ChipGroup, type Option } from '@/ui/chips';
import { TextField } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const MOST_FAMILIAR = 15;
const MOST_MATCHES = 8;

interface Props {
  /** A catalogue id, or a custom target's id. */
  value: string | null;
  onChange: (schoolKey: string) => void;
}

/** Chips for the student's targets and the schools whose papers they have sat, and a search of all schools. */
export function SchoolPicker({ value, onChange }: Props): ReactElement {
  const t = useT();
  const identify = useSchoolIdentity();
  const catalogue = useSchools();
  const targets = useData(allTargets);
  const papers = useData((data) => papersBySchool(data.examRecords));
  const [query, setQuery] = useState<string | null>(null);

  const known = [...new Set([...targets.map(schoolKey), ...papers.keys()])];
  const familiar = [...new Set([...known.slice(0, MOST_FAMILIAR), ...(value === null ? [] : [value])])];
  const searching = query !== null || familiar.length === 0;
  const search = (): string[] => {
    const matches = searchMatcher(query ?? '');
    const listed = searchSchools(catalogue, query ?? '').map(({ id }) => id);
    const named = known.filter((key) => !listed.includes(key) && matches(identify(key).name));
    return [...named, ...listed].slice(0, MOST_MATCHES);
  };
  const offered = query || familiar.length === 0 ? search() : familiar;
  const optionFor = (key: string): Option<string> => {
    const { shortName, colour } = identify(key);
    return { value: key, label: shortName, colour };
  };

  return (
    <Column gap="xs">
      {searching && (
        <TextField
          hideLabel
          autoFocus={query !== null}
          label={t('exams.picker.search')}
          placeholder={t('exams.picker.search')}
          value={query ?? ''}
          onChangeText={setQuery}
        />
      )}
      <ChipGroup
        label={t('exams.picker.school')}
        options={offered.map(optionFor)}
        value={value}
        onChange={(key) => {
          onChange(key);
          setQuery(null);
        }}
      >
        {!searching && <Chip icon={Search} label={t('exams.picker.other')} onPress={() => setQuery('')} />}
      </ChipGroup>
      {offered.length === 0 && (
        <Text variant="caption" tone="muted">
          {t('exams.picker.noMatch')}
        </Text>
      )}
    </Column>
  );
}
