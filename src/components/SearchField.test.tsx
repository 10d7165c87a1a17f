import { fireEvent, render, screen } from '@testing-library/react-native';

import { SearchField } from './SearchField';

test('the clear button empties the field', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" value="milk" onChangeText={onChangeText} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('an empty field has no clear button', () => {
  render(<SearchField label="Search" value="" onChangeText={jest.fn()} />);
  expect(screen.queryByRole('button')).toBeNull();
});
