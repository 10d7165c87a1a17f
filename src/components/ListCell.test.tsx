import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

it('forwards layout events only while it is mounted', () => {
  const onLayout = jest.fn();
  render(<ListCell onLayout={onLayout} />);
  const emitLayout = screen.root.props.onLayout;

  emitLayout('before');
  screen.unmount();
  emitLayout('after');

  expect(onLayout.mock.calls).toEqual([['before']]);
});
