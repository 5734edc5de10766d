import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { searchSchools } from '@/domain/schools/catalogue';
import type { School } from '@/domain/schools/school';
import { addCatalogueTarget } from '@/domain/targets/changes';
import { allTargets } from '@/domain/targets/list';
import { useLanguage, useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { useSchools } from '@/store/catalogue';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { Icon } from '@/ui/icon';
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

export default function AddSchoolSheet({ onAdded, onClose }: Props): ReactElement {
  const t = useT();
  const inKorean = useLanguage() === 'ko';
  const targets = useData(allTargets);
  const [query, setQuery] = useState('');
  const [form, setForm] = useState<{ school?: School } | null>(null);
  const found = searchSchools(useSchools(), query);

  const row = ({ item: school }: { item: School }): ReactElement => {
    const name = inKorean ? school.name : school.nameEn;
    const isTarget = targets.some(({ schoolId }) => schoolId === school.id);
    const add = (): void => {
      const id = newId();
      if (commitOrTell(addCatalogueTarget(id, school), t('goals.add.added', { name }))) onAdded(id);
    };
    return (
      <ListRow
        title={name}
        detail={inKorean ? school.address : school.name}
        leading={<Swatch colour={school.themeColor} size={16} />}
        trailing={isTarget ? <Badge label={t('goals.add.already')} /> : <Icon glyph={Plus} tone="muted" />}
        onPress={isTarget ? () => setForm({ school }) : add}
      />
    );
  };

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
      {/* Not FlashList: its recycled rows leave the best match out of order for keyboards and screen readers. */}
      <FlatList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={row}
        ItemSeparatorComponent={Rule}
        ListEmptyComponent={<Text tone="muted">{t('goals.add.noMatch')}</Text>}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
      />
      {form && (
        <NewTargetSheet
          school={form.school}
          typedName={query}
          onAdded={onAdded}
          onClose={() => setForm(null)}
        />
      )}
    </Sheet>
  );
}
