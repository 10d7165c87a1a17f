import { screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { renderPrimitive } from '../../test/setup/renderPrimitive';
import { Sheet } from './Sheet';

test('the content follows isOpen', () => {
  renderPrimitive(<Sheet title="Status" isOpen onClose={jest.fn()} />);
  expect(screen.getByRole('heading', { name: 'Status' })).toBeOnTheScreen();
  screen.rerender(<Sheet title="Status" isOpen={false} onClose={jest.fn()} />);
  expect(screen.queryByText('Status')).toBeNull();
});

test('Android back closes the sheet instead of the screen', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderPrimitive(<Sheet title="Status" isOpen onClose={onClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('screen readers cannot reach the screen behind an open sheet', () => {
  renderPrimitive(
    <>
      <Text>Sales</Text>
      <Sheet title="Status" isOpen onClose={jest.fn()} />
    </>,
  );
  expect(screen.queryByText('Sales')).toBeNull();
});
