import { rowById } from '@/domain/data/table';
import { pathOf, type Place } from '@/domain/progress/tree';
import { useData } from '@/store/use-data';

/** The subject's name, then the title of each node down to the place. */
export function usePlaceNames({ subjectId, parentId }: Place): string[] {
  const subjectName = useData((data) => rowById(data.subjects, subjectId)?.name ?? '');
  const nodes = useData((data) => data.progressNodes);
  return [subjectName, ...pathOf(nodes, parentId).map(({ title }) => title)];
}
