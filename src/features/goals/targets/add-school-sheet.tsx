import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { School } from '@/domain/schools/school';
import { searchSchools } from '@/domain/schools/search-schools';
import { addCatalogueTarget, unnamedSchools } from '@/domain/targets/changes';
import { allTargets } from '@/domain/targets/list';
import { useLanguage, useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { useSchools } from '@/store/catalogue';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { Rule } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Badge, Swatch } from '@/ui/marks';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { OfflineBadge } from '../offline-badge';
import { NewTargetSheet } from './target-sheet';

interface Props {
  onAdded: (targetId: string) => void;
  onClose: () => void;
}

interface RowProps extends Pick<Props, 'onAdded'> {
  school: School;
  onAddAgain: (school: School) => void;
}

const SchoolRow = memo(function SchoolRow({ school, onAdded, onAddAgain }: RowProps): ReactElement {
  const t = useT();
  const inKorean = useLanguage() === 'ko';
  const isTarget = useData((data) => allTargets(data).some(({ schoolId }) => schoolId === school.id));
  const name = inKorean ? school.name : school.nameEn;
  const add = (): void => {
    const id = newId();
    if (commitOrTell(addCatalogueTarget(id, school), t('goals.add.added', { name }))) onAdded(id);
  };
  return (
    <ListRow
      title={name}
      detail={inKorean ? school.address : school.name}
      leading={<Swatch colour={school.themeColor} />}
      trailing={isTarget && <Badge label={t('goals.add.already')} />}
      onPress={isTarget ? () => onAddAgain(school) : add}
    />
  );
});

function UnnamedSchools({ onName }: { onName: (schoolId: string) => void }): ReactElement[] {
  const t = useT();
  const catalogue = useSchools();
  return useData(useShallow((data) => unnamedSchools(data, catalogue))).map((id) => (
    <ListRow key={id} title={id} detail={t('goals.add.unnamed')} onPress={() => onName(id)} />
  ));
}

export default function AddSchoolSheet({ onAdded, onClose }: Props): ReactElement {
  const t = useT();
  const [query, setQuery] = useState('');
  const [form, setForm] = useState<{ school?: School; papersOf?: string } | null>(null);
  const found = searchSchools(useSchools(), query);
  const addAgain = useCallback((school: School) => setForm({ school }), []);

  return (
    <Sheet
      fill
      title={t('goals.add.title')}
      onClose={onClose}
      footer={<Button icon={PenLine} label={t('goals.add.custom')} onPress={() => setForm({})} />}
    >
      <TextField
        hideLabel
        label={t('goals.add.search')}
        placeholder={t('goals.add.searchHint')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <OfflineBadge />
      <FlatList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SchoolRow school={item} onAdded={onAdded} onAddAgain={addAgain} />}
        ListHeaderComponent={
          query === '' ? <UnnamedSchools onName={(papersOf) => setForm({ papersOf })} /> : undefined
        }
        ItemSeparatorComponent={Rule}
        ListEmptyComponent={<Text tone="muted">{t('goals.add.noMatch')}</Text>}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
      />
      {form && <NewTargetSheet {...form} typedName={query} onAdded={onAdded} onClose={() => setForm(null)} />}
    </Sheet>
  );
}
