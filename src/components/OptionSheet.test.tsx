import { fireEvent, screen } from '@testing-library/react-native';

import { renderPrimitive } from '../../test/setup/renderPrimitive';
import { OptionSheet } from './OptionSheet';

test('a choice closes the sheet and then reports its value', () => {
  const events = [];
  renderPrimitive(
    <OptionSheet
      title="Status"
      isOpen
      options={[{ value: 'paid', label: 'Paid' }]}
      value={null}
      onClose={() => events.push('close')}
      onChange={(value) => events.push(value)}
    />,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'Paid', checked: false }));
  expect(events).toEqual(['close', 'paid']);
});
