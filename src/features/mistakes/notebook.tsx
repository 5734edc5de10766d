import { memo, type ReactElement, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

import { countRows } from '@/domain/data/table';
import { type Filter, withSubject } from '@/domain/mistakes/filter';
import type { Mistake } from '@/domain/mistakes/schema';
import { useData } from '@/store/use-data';
import { Column, Row } from '@/ui/layout';
import { space, themedStyles, useIsWide } from '@/ui/theme';

import { MistakeList, type MistakeListHandle } from './mistake-list';
import { Overview } from './overview';
import { SubjectFilter } from './subject-filter';

interface Props {
  filter: Filter;
  onFilter: (filter: Filter) => void;
  onEdit: (mistake: Mistake) => void;
}

/** The overview and the list: one above the other on a phone, side by side in a wide window. */
export const Notebook = memo(function Notebook({ filter, onFilter, onEdit }: Props): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const severalSubjects = useData((data) => countRows(data.subjects) > 1);
  const list = useRef<MistakeListHandle>(null);

  const show = useCallback(
    (next: Filter) => {
      onFilter(next);
      list.current?.reveal();
    },
    [onFilter],
  );

  const overview = (
    <Column gap="sm" style={styles.overview}>
      {severalSubjects && (
        <SubjectFilter value={filter.subjectId} onChange={(id) => onFilter(withSubject(filter, id))} />
      )}
      <Overview subjectId={filter.subjectId} reasonId={filter.reasonId} onShow={show} />
    </Column>
  );

  return (
    <Row grow gap="none" style={styles.columns}>
      {wide && (
        <Column grow>
          <ScrollView contentContainerStyle={styles.side}>{overview}</ScrollView>
        </Column>
      )}
      <Column grow>
        <MistakeList
          ref={list}
          above={!wide && overview}
          filter={filter}
          onFilter={onFilter}
          onEdit={onEdit}
        />
      </Column>
    </Row>
  );
});

const useStyles = themedStyles(() => ({
  columns: { alignItems: 'stretch' },
  side: { paddingHorizontal: space.lg },
  overview: { paddingBottom: space.lg },
}));
