import { fireEvent, screen, within } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';

import { BUNDLED_SCHOOLS, BundledCatalogueSource } from '@/catalogue/source';
import { COLOURS } from '@/ui/theme/tokens';
import { openTab, press, renderApp, type } from '@tests/support/render-app';
import { HANYANG } from '@tests/support/season';

test('10. Offline catalogue', async () => {
  const loadedOnly = { ...BUNDLED_SCHOOLS[0]!, id: 'gaon', name: '가온대학교', nameEn: 'Gaon University' };
  const listSchools = jest.spyOn(BundledCatalogueSource.prototype, 'listSchools');
  listSchools.mockResolvedValueOnce([loadedOnly]);
  await renderApp();
  await openTab('Goals');
  await press('Add a school');
  await type('Search schools', 'Gaon');
  expect(await screen.findByText('Gaon University')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
  await press('Close');

  jest.mocked(useNetworkState).mockReturnValue({ isConnected: false });
  listSchools.mockRejectedValue(new Error('No network'));
  await press('Add a school');
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Seoul National University')).toBeOnTheScreen();
  await type('Search schools', 'Gaon');
  await press(/Gaon University/);
  expect(await screen.findByRole('heading', { name: 'Gaon University' })).toBeOnTheScreen();
});

test('11. Slider order', async () => {
  await renderApp({ targetSchools: [HANYANG] }, '2026-12-20T09:00:00+09:00');
  await openTab('Goals');
  await press(/Hanyang University/);
  for (const [kind, date] of [
    ['First offers', '2027-02-04'],
    ['Application', '2026-12-09'],
    ['Additional offers', '2027-02-09'],
    ['Written exam', '2027-01-10'],
  ] as const) {
    await press('Add a date');
    await press(kind, 'radio');
    await type('Date', date);
    await press('Save');
  }

  const labels = screen.getAllByText(/^\d+\/\d+$/, { includeHiddenElements: true });
  expect(labels.map((label) => label.props.children)).toEqual(['12/9', '1/10', '2/4', '2/9']);
  expect(labels[0]).toHaveStyle({ color: COLOURS.light.muted });
  for (const label of labels.slice(1)) expect(label).toHaveStyle({ color: COLOURS.light.ink });
  const pastRow = within(screen.getByRole('button', { name: /Application.*Past/ }));
  expect(pastRow.getByText('Application')).toHaveStyle({ color: COLOURS.light.muted });

  const slider = screen.getByLabelText('Date slider');
  expect(slider).toHaveAccessibilityValue({ text: 'Written exam, Sun, 10 Jan, D-21' });
  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(slider).toHaveAccessibilityValue({ text: 'Application, Wed, 9 Dec, Past' });
});
