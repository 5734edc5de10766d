import { useMemo } from 'react';

import type { Subject } from '@/domain/subjects/schema';
import { allSubjects } from '@/domain/subjects/subjects';
import type { Period } from '@/domain/time/periods';
import { minutesBy } from '@/domain/time/totals';
import { useData } from '@/store/use-data';

import { useStudied } from '../use-studied';

/** The subjects studied in a period, in the student's order, each with its minutes. */
export function useSubjectMinutes({ from, to }: Period): { subject: Subject; minutes: number }[] {
  const studied = useStudied(from, to);
  const subjects = useData(allSubjects);
  return useMemo(() => {
    const bySubject = minutesBy(studied, (session) => session.subjectId);
    return subjects
      .map((subject) => ({ subject, minutes: bySubject.get(subject.id) ?? 0 }))
      .filter(({ minutes }) => minutes > 0);
  }, [studied, subjects]);
}
