import { PERCENTILE_LINES } from '@/catalogue/percentile-lines';
import { type FitInput, rankedFits } from '@/domain/fit/fit';
import { isComputed, type Reading } from '@/domain/fit/reading';
import { zText } from '@/domain/fit/z-score';
import { settingsOf } from '@/domain/settings/settings';
import { allTargets } from '@/domain/targets/list';

import { dataWith, ENGLISH, MATHS, NOW, type Rows } from './data';

export function fitsWith(rows: Rows, catalogue: FitInput['catalogue'] = []) {
  const data = dataWith({ subjects: [ENGLISH, MATHS], ...rows });
  const [targets, student] = [allTargets(data), settingsOf(data)];
  return rankedFits({
    ...data,
    targets,
    student,
    catalogue,
    published: PERCENTILE_LINES,
    today: NOW.slice(0, 10),
  });
}

/** `z = 1.0 safe`, or what is missing. */
export function verdict(reading: Reading) {
  return isComputed(reading)
    ? `${zText(reading.value, reading.scale)} ${reading.label}`
    : `needs ${reading.needs.map(({ what }) => what).join(', ')}`;
}
