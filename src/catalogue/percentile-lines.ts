import type { PublishedLines } from '@/domain/fit/lines';

const TOP_FIFTEEN = { ko: '주요 15개 대학', en: 'The 15 leading universities' };
const IN_SEOUL = { ko: '인서울권', en: 'Universities in Seoul' };

/** English mocks, humanities only. docs/fit.md has the source and its doubts. */
export const PERCENTILE_LINES: PublishedLines = {
  source: {
    academy: { ko: '김영편입', en: 'Kim Young academy' },
    firstYear: 2018,
    lastYear: 2022,
    url: 'https://www.veritas-a.com/news/articleView.html?idxno=420022',
  },
  schools: [
    { schoolId: 'hanyang', track: 'general', stream: 'humanities', percentile: 92.6 },
    { schoolId: 'sogang', track: 'general', stream: 'humanities', percentile: 92.0 },
    { schoolId: 'skku', track: 'general', stream: 'humanities', percentile: 88.8 },
    { schoolId: 'hanyang', track: 'graduate', stream: 'humanities', percentile: 87.1 },
    { schoolId: 'skku', track: 'graduate', stream: 'humanities', percentile: 86.3 },
    { schoolId: 'sogang', track: 'graduate', stream: 'humanities', percentile: 85.6 },
  ],
  bands: [
    { name: TOP_FIFTEEN, track: 'general', stream: 'humanities', from: 83.8, to: 83.8 },
    { name: IN_SEOUL, track: 'general', stream: 'humanities', from: 56.3, to: 64.1 },
    { name: TOP_FIFTEEN, track: 'graduate', stream: 'humanities', from: 73.6, to: 73.6 },
    { name: IN_SEOUL, track: 'graduate', stream: 'humanities', from: 53.8, to: 60.9 },
  ],
};
