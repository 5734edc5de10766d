import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '@tests/support/render-app';

test('the five tabs open, and Help and Settings open from the header', async () => {
  await renderApp();
  for (const tab of ['Progress', 'Mistakes', 'Exams', 'Goals', 'Today'] as const) {
    await openTab(tab);
    expect(screen.getByRole('tab', { name: tab })).toBeSelected();
  }
  for (const page of ['Help', 'Settings']) {
    await press(page);
    expect(await screen.findByRole('heading', { name: page })).toBeOnTheScreen();
    await press('Back');
  }
});
