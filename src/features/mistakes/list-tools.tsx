import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, startTransition, useState } from 'react';

import { rowById } from '@/domain/data/table';
import type { Filter } from '@/domain/mistakes/filter';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { Button, IconButton } from '@/ui/button';
import { TextField } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { radius, themedStyles, TOUCH_TARGET } from '@/ui/theme';

import { FilterSheet } from './filter-sheet';
import { usePeriodName, useReasonName } from './use-names';

interface SearchProps {
  onSearch: (query: string) => void;
  onFocus: () => void;
}

/** Keeps the typed text to itself, so that a key shows before the list has caught up. */
function SearchBox({ onSearch, onFocus }: SearchProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [text, setText] = useState('');
  const change = (typed: string): void => {
    setText(typed);
    startTransition(() => onSearch(typed));
  };
  return (
    <Column grow gap="none">
      <TextField
        hideLabel
        label={t('mistakes.list.search')}
        placeholder={t('mistakes.list.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={change}
        onFocus={onFocus}
        style={styles.search}
      />
      {text !== '' && (
        <IconButton
          label={t('mistakes.list.clearSearch')}
          icon={X}
          tone="muted"
          onPress={() => change('')}
          style={styles.clear}
        />
      )}
    </Column>
  );
}

interface Props extends SearchProps {
  filter: Filter;
  onFilter: (filter: Filter) => void;
}

export const ListTools = memo(function ListTools({ filter, onFilter, ...search }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const periodName = usePeriodName();
  const reasonName = useReasonName();
  const subject = useData((data) => rowById(data.subjects, filter.subjectId));
  const reason = useData((data) => rowById(data.mistakeReasons, filter.reasonId));
  const node = useData((data) => rowById(data.progressNodes, filter.nodeId));
  const [filtering, setFiltering] = useState(false);

  const state = filter.resolved ? t('mistakes.resolved') : t('mistakes.unresolved');
  const applied = [
    subject && { name: subject.name, without: { subjectId: null } },
    reason && { name: reasonName(reason), without: { reasonId: null } },
    node && { name: node.title, without: { nodeId: null } },
    filter.resolved !== null && { name: state, without: { resolved: null } },
    filter.period !== Infinity && { name: periodName(filter.period), without: { period: Infinity } },
  ].filter((item) => typeof item === 'object');

  return (
    <Column gap="sm">
      <Row>
        <SearchBox {...search} />
        <IconButton
          label={t('mistakes.list.filters')}
          icon={ListFilter}
          onPress={() => setFiltering(true)}
          style={styles.filters}
        />
      </Row>
      {applied.length > 0 && (
        <Row wrap gap="xs">
          {applied.map(({ name, without }) => (
            <Button
              key={Object.keys(without).join()}
              small
              icon={X}
              label={name}
              aria-label={t('mistakes.list.removeFilter', { name })}
              onPress={() => onFilter({ ...filter, ...without })}
            />
          ))}
        </Row>
      )}
      {filtering && <FilterSheet filter={filter} onChange={onFilter} onClose={() => setFiltering(false)} />}
    </Column>
  );
});

const useStyles = themedStyles((colours) => ({
  search: { paddingRight: TOUCH_TARGET },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  filters: { width: 48, height: 48, borderRadius: radius.control, backgroundColor: colours.sunken },
}));
