import type { RowInput } from '@/domain/data/data';
import type { DateKind } from '@/domain/targets/schema';

export interface SeasonDate {
  kind: DateKind;
  date: string;
  endDate?: string;
  time?: string;
  endTime?: string;
}

/** From `12-02 10:00` and `12-04 17:00`, in the season of December 2025 to February 2026. */
function on(kind: DateKind, start: string, end = ''): SeasonDate {
  const read = (text: string) => {
    const day = /\d\d-\d\d/.exec(text)?.[0];
    return [day && `${day.startsWith('12') ? 2025 : 2026}-${day}`, /\d\d:\d\d/.exec(text)?.[0]];
  };
  const [date, time] = read(start);
  const [endDate, endTime] = read(end);
  return { kind, date: date!, endDate, time, endTime };
}

function school(schoolId: string, search: string, themeColor: string, fee: number, ...dates: SeasonDate[]) {
  return { schoolId, search, themeColor, fee, dates };
}

/**
 * Twelve schools' days for 2026 entry. The times, fees, and document and registration deadlines are made up:
 * Sogang and Hanyang clash, Korea and Sookmyung are tight, and Dankook's time is unknown.
 */
// prettier-ignore
export const SEASON = [
  school('korea', '고대', '#862633', 90_000, on('apply', '12-02 10:00', '12-04 17:00'), on('exam', '12-13 10:00', '11:40'), on('stage1', '12-30'), on('interview', '01-13'), on('first', '02-02'), on('extra', '02-06', '02-10')),
  school('sookmyung', '숙대', '#3D7BF0', 70_000, on('apply', '12-02', '12-04 18:00'), on('exam', '12-13 13:00', '14:00'), on('stage1', '12-31'), on('first', '02-02'), on('extra', '02-09', '02-19')),
  school('ewha', '이대', '#00462A', 80_000, on('apply', '12-02', '12-04 19:00'), on('exam', '12-14 10:00', '11:40'), on('stage1', '12-19'), on('first', '01-30')),
  school('kookmin', '국민대', '#004F9F', 70_000, on('apply', '12-03', '12-05 17:00'), on('exam', '12-21'), on('stage1', '01-06'), on('extra', '02-12'), on('extra', '02-13')),
  school('konkuk', '건대', '#036B3F', 80_000, on('apply', '12-02', '12-04 20:00'), on('exam', '12-24 09:30', '10:30'), on('stage1', '01-06 14:00'), on('documents', '01-08 14:00'), on('first', '02-02'), on('extra', '02-06', '02-19')),
  school('khu', '경희대', '#A40F16', 80_000, on('apply', '12-08', '12-10 17:00'), on('exam', '12-27'), on('first', '01-23'), on('extra', '02-19')),
  school('skku', '성대', '#124633', 90_000, on('exam', '01-03 10:00', '12:00'), on('stage1', '01-13')),
  school('sejong', '세종대', '#C30E2E', 70_000, on('apply', '12-15', '12-18 17:00'), on('exam', '01-03 14:00', '15:10')),
  school('hanyang', 'ㅎㅇㄷ', '#0E4A84', 90_000, on('apply', '12-09 10:00', '12-11 17:00'), on('exam', '01-10 09:30', '11:40'), on('stage1', '01-14 14:00'), on('documents', '01-16 14:00'), on('first', '02-04'), on('register', '02-05', '02-06 16:00'), on('extra', '02-09', '02-19')),
  school('sogang', '서강대', '#B60005', 80_000, on('apply', '12-16', '12-18 17:00'), on('exam', '01-10 11:00', '12:00'), on('stage1', '01-14'), on('first', '02-02'), on('extra', '02-06', '02-19')),
  school('dankook', '단대', '#00539B', 70_000, on('apply', '12-08', '12-11 18:00'), on('exam', '01-10'), on('stage1', '01-15'), on('first', '02-06'), on('extra', '02-11', '02-19')),
  school('hufs', '외대', '#002843', 80_000, on('apply', '12-15', '12-17 17:00'), on('exam', '01-18'), on('first', '02-06'), on('extra', '02-10', '02-19')),
];

/** The season as rows of a backup. Each target's id is its school's. */
export const SEASON_TARGETS: RowInput<'targetSchools'>[] = SEASON.map(({ search, ...target }, index) => ({
  ...target,
  id: target.schoolId,
  createdAt: `2025-11-01T09:${String(index).padStart(2, '0')}:00+09:00`,
}));

export const HANYANG = {
  id: 'target-hanyang',
  schoolId: 'hanyang',
  themeColor: '#0E4A84',
  createdAt: '2026-03-02T09:00:00+09:00',
};

export const CUSTOM = {
  id: 'target-custom',
  customName: '가온대학교',
  themeColor: '#F0654F',
  createdAt: '2026-03-03T09:00:00+09:00',
};
