import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { SegmentedControl } from './SegmentedControl';

function IntervalControl() {
  const [value, setValue] = useState(30);
  const options = [
    { value: 30, label: '30 s' },
    { value: 60, label: '1 min' },
  ];
  return <SegmentedControl label="Interval" options={options} value={value} onChange={setValue} />;
}

test('only the pressed segment is selected', () => {
  render(<IntervalControl />);
  fireEvent.press(screen.getByRole('tab', { name: '1 min' }));
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('1 min');
});
