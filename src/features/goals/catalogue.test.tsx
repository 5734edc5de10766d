import { act, screen } from '@testing-library/react-native';

import { BUNDLED_SCHOOLS, BundledCatalogueSource } from '@/catalogue/source';
import type { School } from '@/domain/schools/school';
import { cacheSchools, withCachedSchools } from '@/storage/catalogue-cache';
import { openTab, press, renderApp } from '@tests/support/render-app';

const [snu, yonsei] = BUNDLED_SCHOOLS as [School, School];
const listSchools = jest.spyOn(BundledCatalogueSource.prototype, 'listSchools');
const warn = jest.spyOn(console, 'warn').mockImplementation();
const passMs = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openSettings() {
  listSchools.mockResolvedValue(BUNDLED_SCHOOLS);
  await renderApp();
  await press('Settings');
  await screen.findByRole('button', { name: 'Refresh catalogue' });
}

test('a refresh takes newer entries, ignores older ones, drops none, and is there at the next start', async () => {
  await openSettings();
  listSchools.mockResolvedValue([
    { ...snu, nameEn: 'Newer', updatedAt: '2099-01-01' },
    { ...yonsei, nameEn: 'Older', updatedAt: '2020-01-01' },
  ]);
  await press('Refresh catalogue');
  expect(await screen.findByText('Updated 1 school')).toBeOnTheScreen();
  expect(withCachedSchools(BUNDLED_SCHOOLS).map(({ nameEn }) => nameEn)).toEqual([
    'Newer',
    ...BUNDLED_SCHOOLS.slice(1).map(({ nameEn }) => nameEn),
  ]);
});

test('a source that is silent for 8 s shows the badge and is logged, until a refresh succeeds', async () => {
  await openSettings();
  listSchools.mockReturnValue(new Promise(() => {}));
  await press('Refresh catalogue');
  await passMs(7900);
  expect(screen.queryByText('Offline')).toBeNull();
  await passMs(200);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(warn).toHaveBeenCalledWith('The school catalogue could not be loaded', expect.any(Error));

  await passMs(10_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be loaded/);
  listSchools.mockResolvedValue(BUNDLED_SCHOOLS);
  await press('Refresh catalogue');
  await screen.findByText('The catalogue is up to date');
  await passMs(100);
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a malformed entry counts as a failure, and the list stays usable', async () => {
  await openSettings();
  listSchools.mockResolvedValue([{ ...yonsei, guidelineUrl: 'javascript:void 0', updatedAt: '2099-01-01' }]);
  await press('Refresh catalogue');
  await passMs(2000);
  await press('Back');
  await openTab('Goals');
  await press('Add a school');
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Yonsei University')).toBeOnTheScreen();
  await passMs(2000);
});

test.each([[[{ id: 'snu', updatedAt: '2099-01-01' }]], [{ half: 'a list' }]])(
  'a cache holding %j is ignored',
  (damaged) => {
    cacheSchools(damaged as School[]);
    expect(withCachedSchools(BUNDLED_SCHOOLS)).toBe(BUNDLED_SCHOOLS);
  },
);
