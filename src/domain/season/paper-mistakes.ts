import { compareText } from '../data/order';
import type { ExamRecord } from '../exams/schema';
import type { Mistake } from '../mistakes/schema';
import { namesOf } from '../schools/catalogue';
import type { SchoolIdentity } from '../schools/identity';
import type { School } from '../schools/school';
import { labelKey } from '../text';

/**
 * The unresolved mistakes from a school's papers, newest first: those logged on one of its papers, and those
 * logged by hand with a source that names it, such as "2024 한양대 기출 12번".
 */
export function unresolvedFromSchool(
  mistakes: readonly Mistake[],
  exams: readonly ExamRecord[],
  identity: SchoolIdentity,
  catalogue: readonly School[],
): Mistake[] {
  const papers = new Set(exams.filter(({ schoolId }) => schoolId === identity.key).map(({ id }) => id));
  const own = [identity.name, identity.shortName, ...(identity.school ? namesOf(identity.school) : [])].map(
    labelKey,
  );
  // 한양대 ERICA is not 한양대, and 한성대 is not 성대: other schools' longer names are taken out first.
  const longer = catalogue
    .flatMap(namesOf)
    .map(labelKey)
    .filter((other) => !own.includes(other) && own.some((name) => other.includes(name)));
  const namesSchool = (source: string): boolean => {
    const rest = longer.reduce((text, other) => text.replaceAll(other, ' '), source.toLowerCase());
    return own.some((name) => rest.includes(name));
  };
  return mistakes
    .filter(
      ({ resolved, examId, source }) => !resolved && (examId ? papers.has(examId) : namesSchool(source)),
    )
    .sort((a, b) => compareText(b.createdAt, a.createdAt));
}
