import {
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import type { Filter } from '@/domain/mistakes/filter';
import type { Mistake } from '@/domain/mistakes/schema';
import { useT } from '@/i18n';
import { Pane } from '@/platform/pane';
import { View } from '@/platform/view';
import { useToday } from '@/store/use-clock';
import { Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

import { ListTools } from './list-tools';
import { MistakeRow } from './mistake-row';
import { type Matches, useMatches } from './use-matches';

const NOTICE_ROOM = 64;

export interface MistakeListHandle {
  /** Scrolls past whatever stands above the list. */
  reveal(): void;
}

interface Props {
  ref: Ref<MistakeListHandle>;
  /** Scrolls with the list. */
  above: ReactNode;
  filter: Filter;
  onFilter: (filter: Filter) => void;
  onEdit: (mistake: Mistake) => void;
}

interface MatchListProps extends Props {
  matches: Matches;
  onSearch: (query: string) => void;
}

const MatchList = memo(function MatchList({
  ref,
  above,
  filter,
  matches,
  onSearch,
  onFilter,
  onEdit,
}: MatchListProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const thisYear = useToday().slice(0, 4);
  const { rows, count, loadMore } = matches;

  const list = useRef<FlatList<Mistake>>(null);
  const aboveHeight = useRef(0);
  const reveal = useCallback(
    () => list.current?.scrollToOffset({ offset: aboveHeight.current, animated: false }),
    [],
  );
  useImperativeHandle(ref, () => ({ reveal }), [reveal]);
  // A short list is padded to a screenful, so that the search box holds still while the matches change.
  const minHeight = Math.max(NOTICE_ROOM, useWindowDimensions().height - 280 - rows.length * 70);

  const renderItem = useCallback(
    ({ item }: { item: Mistake }) => <MistakeRow mistake={item} thisYear={thisYear} onPress={onEdit} />,
    [thisYear, onEdit],
  );

  const header = (
    <Column gap="none" style={styles.header}>
      <View onLayout={({ nativeEvent }) => (aboveHeight.current = nativeEvent.layout.height)}>{above}</View>
      <Row spread wrap style={styles.title}>
        <Heading>{t('mistakes.list.title')}</Heading>
        <Text role="status" variant="caption" tone="muted">
          {count === null ? t('mistakes.countOver', { total: rows.length }) : t('mistakes.count', { count })}
        </Text>
      </Row>
      <ListTools filter={filter} onFilter={onFilter} onSearch={onSearch} onFocus={reveal} />
    </Column>
  );
  const footer = (
    <View style={{ minHeight }}>
      {count === 0 && (
        <Column gap="xs" style={styles.noMatch}>
          <Text variant="strong" centred>
            {t('mistakes.list.noMatch')}
          </Text>
          <Text tone="muted" centred>
            {t('mistakes.list.noMatchHint')}
          </Text>
        </Column>
      )}
    </View>
  );

  return (
    <Pane>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
      />
    </Pane>
  );
});

/** Typing redraws the list only once new matches have been found. */
export function MistakeList(props: Props): ReactElement {
  const [query, setQuery] = useState('');
  return <MatchList {...props} matches={useMatches(props.filter, query)} onSearch={setQuery} />;
}

function keyOf({ id }: Mistake): string {
  return id;
}

const useStyles = themedStyles(() => ({
  header: { paddingHorizontal: space.lg, paddingBottom: space.md },
  title: { paddingVertical: space.sm },
  noMatch: { padding: space.xl },
}));
