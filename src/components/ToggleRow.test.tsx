import { fireEvent, render, screen } from '@testing-library/react-native';

import { ToggleRow } from './ToggleRow';

test.each([true, false])('a press inverts the value %s', (value) => {
  const onChange = jest.fn();
  render(<ToggleRow title="Low stock" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Low stock', checked: value }));
  expect(onChange).toHaveBeenCalledWith(!value);
});
