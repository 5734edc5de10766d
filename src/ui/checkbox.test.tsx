import { fireEvent, render, screen } from '@testing-library/react-native';

import { Checkbox } from './checkbox';

test('a tick that is refused does not stay', async () => {
  const refuse = jest.fn();
  await render(<Checkbox label="Words" checked={false} onChange={refuse} />);
  await fireEvent.press(screen.getByRole('checkbox'));

  expect(refuse.mock.calls).toEqual([[true]]);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
