import { screen } from '@testing-library/react-native';

import { countRows } from '@/domain/data/table';
import { mock, stat, target, THREE_EIGHTIES } from '@tests/support/exams';
import { currentData, openTab, press, renderApp, type } from '@tests/support/render-app';

test('7. Fit label', async () => {
  await renderApp({
    examRecords: THREE_EIGHTIES,
    targetSchools: [target('hanyang', { yearlyStats: [stat(2026, 70, 10)] })],
  });
  await openTab('Exams');
  expect(screen.getByText('z = 1.0')).toBeOnTheScreen();
  expect(screen.getByText('Safe')).toBeOnTheScreen();
});

test('8. Score validation', async () => {
  await renderApp();
  await openTab('Exams');
  await press('Add a score');
  await type('Score', '110');
  await type('Maximum', '100');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('The score cannot be more than the maximum');
  expect(screen.getByLabelText('Score')).toHaveDisplayValue('110');
  expect(countRows(currentData().examRecords)).toBe(0);
});

test('9. Monthly gaps', async () => {
  await renderApp({ examRecords: [mock('2026-01-15', 60), mock('2026-03-15', 80)] });
  await openTab('Exams');
  await press('Month', 'radio');
  expect(
    await screen.findByRole('img', { name: /January 2026: 60%; February 2026: No data; March 2026: 80%$/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Feb')).toBeOnTheScreen();
});
