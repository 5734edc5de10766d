import fc from 'fast-check';

import { BUNDLED_SCHOOLS } from '@/catalogue/source';
import { apply, dataWith, refusalOf } from '@tests/support/data';
import { CUSTOM, HANYANG } from '@tests/support/season';

import type { Data } from '../data/data';
import { allTargets } from '../targets/list';
import { currentSchedule, mergeSchools, pastSchedule } from './catalogue';
import { searchSchools } from './search-schools';
import { readCoordinates, writeCoordinates } from './coordinates';
import { identifySchool, schoolKey } from './identity';
import { naverLinks, setExamSite, siteOf } from './site';

const schoolWithId = (id: string) => BUNDLED_SCHOOLS.find((school) => school.id === id)!;

describe('the catalogue', () => {
  test.each([
    ['성대', 'skku'],
    ['중대', 'cau'],
    ['외대', 'hufs'],
    ['건대', 'konkuk'],
    ['이대', 'ewha'],
    ['숙대', 'sookmyung'],
    ['시립대', 'uos'],
    ['ㅎㅇㄷ', 'hanyang'],
    [' 한양 대학교 ', 'hanyang'],
    ['한양대'.normalize('NFD'), 'hanyang'],
    ['SOGANG', 'sogang'],
    ['skku', 'skku'],
    ['(erica', 'hanyang-erica'],
  ])('searching for %s finds %s first', (query, id) => {
    expect(searchSchools(BUNDLED_SCHOOLS, query)[0]?.id).toBe(id);
  });

  test('an empty search lists every school in its own order', () => {
    expect(searchSchools(BUNDLED_SCHOOLS, ' ')).toEqual(BUNDLED_SCHOOLS);
  });

  test('a merge keeps the newest copy of each school and drops none', () => {
    const list = fc
      .uniqueArray(fc.tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.integer({ min: 1, max: 9 })), {
        selector: ([id]) => id,
      })
      .map((entries) =>
        entries.map(([id, day]) => ({ ...schoolWithId('snu'), id, updatedAt: `2027-01-0${day}` })),
      );
    fc.assert(
      fc.property(list, list, (current, incoming) => {
        const all = [...current, ...incoming];
        const merged = mergeSchools(current, incoming);
        expect(merged.map(({ id }) => id)).toEqual([...new Set(all.map(({ id }) => id))]);
        expect(
          all.filter((one) => merged.some(({ id, updatedAt }) => id === one.id && updatedAt < one.updatedAt)),
        ).toEqual([]);
        expect(mergeSchools(merged, incoming)).toBe(merged);
      }),
    );
  });

  test.each([
    ['2026-02-28', 2026, undefined],
    ['2026-03-01', 2027, 2026],
    ['2027-02-28', 2027, 2026],
    ['2027-03-01', undefined, 2027],
  ])('on %s the current schedule is %s and the reference is %s', (today, current, past) => {
    expect(currentSchedule(schoolWithId('jnu'), today)?.year).toBe(current);
    expect(pastSchedule(schoolWithId('jnu'), today)?.year).toBe(past);
  });
});

describe('pasted coordinates', () => {
  test.each([
    '37.5572, 127.0453',
    ' 37.5572\t127.0453 ',
    '(37.5572,127.0453)',
    '127.0453, 37.5572',
    '３７．５５７２，１２７．０４５３',
    '37,5572 127,0453',
    '위도: 37.5572 경도: 127.0453',
    '37.5572° N, 127.0453° E',
    `37°33'25.9"N 127°02'43.1"E`,
    '37° 33′ 25.9″ N, 127° 2′ 43.1″ E',
    'https://www.google.com/maps/place/x/@37.1,127.9,17z/data=!3d37.5572!4d127.0453',
    'https://www.google.com/maps/@37.5572,127.0453,17z',
    'https://maps.apple.com/?ll=37.5572%2C127.0453',
    'https://map.naver.com/?lng=127.0453&lat=37.5572&title=x',
    'https://map.kakao.com/link/map/한양대,37.5572,127.0453',
  ])('%s is read', (typed) => {
    expect(readCoordinates(typed)).toEqual({
      lat: expect.closeTo(37.5572, 4),
      lng: expect.closeTo(127.0453, 4),
    });
  });

  test.each(['37.5572', '37,55', '왕십리로 222 5', '95.5, 127.1', '37.5, 190.1', 'https://naver.me/abc123'])(
    '%s is refused',
    (typed) => expect(readCoordinates(typed)).toBeNull(),
  );

  test('what is written reads back', () => {
    const degrees = (most: number) =>
      fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((value) => value / 1e5);
    fc.assert(
      fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (pin) => {
        expect(readCoordinates(writeCoordinates(pin))).toEqual(pin);
      }),
    );
  });
});

describe('the exam site', () => {
  const typed = { examSiteName: '', address: '', coordinates: '' };
  const site = (data: Data) => {
    const target = allTargets(data)[0]!;
    return siteOf(target, identifySchool(schoolKey(target), target, BUNDLED_SCHOOLS, 'ko'));
  };

  test('is the campus until the student moves the pin, and again once they clear it', () => {
    const start = dataWith({ targetSchools: [HANYANG] });
    expect(site(start)).toMatchObject({ name: '한양대학교 서울캠퍼스', pinIsCampus: true });
    const moved = apply(
      start,
      setExamSite(HANYANG.id, { ...typed, examSiteName: '무학여고', coordinates: '37.5, 127.1' }),
    );
    expect(site(moved)).toEqual({
      name: '무학여고',
      address: '',
      pin: { lat: 37.5, lng: 127.1 },
      pinIsCampus: false,
    });
    expect(site(apply(moved, setExamSite(HANYANG.id, typed)))).toEqual(site(start));
  });

  test('a custom school has no pin, and unreadable coordinates are refused', () => {
    const data = dataWith({ targetSchools: [CUSTOM] });
    expect(site(data).pin).toBeNull();
    expect(refusalOf(data, setExamSite(CUSTOM.id, { ...typed, coordinates: '서울' }))).toMatchObject({
      code: 'badCoordinates',
      field: 'coordinates',
    });
  });

  test('its name stays text in Naver’s links, and the app is not asked for a point abroad', () => {
    const name = '공학관 A&B #3?lat=0';
    const { app, web } = naverLinks({ lat: 37.5, lng: 127.1 }, name, 'app.id');
    expect(Object.fromEntries(new URL(app!).searchParams)).toEqual({
      lat: '37.5',
      lng: '127.1',
      name,
      appname: 'app.id',
    });
    expect(Object.fromEntries(new URL(web).searchParams)).toEqual({ lat: '37.5', lng: '127.1', title: name });
    expect(naverLinks({ lat: 35.68, lng: 139.76 }, name, 'app.id').app).toBeNull();
  });
});
