import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmDialog } from './ConfirmDialog';

test.each([
  ['Unpair', 'confirm'],
  ['Cancel', 'cancel'],
])('the %s button reports only %s', (name, expected) => {
  const events = [];
  render(
    <ConfirmDialog
      isOpen
      title="Unpair Nakano?"
      message="Its data is deleted."
      confirmLabel="Unpair"
      onConfirm={() => events.push('confirm')}
      onCancel={() => events.push('cancel')}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name }));
  expect(events).toEqual([expected]);
});
