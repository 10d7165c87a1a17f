import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Sheet } from './Sheet';

test('the content follows isOpen', () => {
  render(<Sheet title="Status" isOpen onClose={jest.fn()} />);
  expect(screen.getByRole('heading', { name: 'Status' })).toBeOnTheScreen();
  screen.rerender(<Sheet title="Status" isOpen={false} onClose={jest.fn()} />);
  expect(screen.queryByText('Status')).toBeNull();
});

test('Android back closes the sheet instead of the screen', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet title="Status" isOpen onClose={onClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
