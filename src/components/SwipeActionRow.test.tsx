import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwipeActionRow } from './SwipeActionRow';
import { Typography } from './Typography';

test.each([
  ['press', 'open'],
  ['longPress', 'unpair'],
  ['accessibilityAction', 'unpair'],
])('the %s event reports only %s', (eventName, expected) => {
  const events = [];
  const action = { icon: 'unlink-outline', label: 'Unpair', onPress: () => events.push('unpair') };
  render(
    <SwipeActionRow action={action} onPress={() => events.push('open')}>
      <Typography>Nakano</Typography>
    </SwipeActionRow>,
  );
  fireEvent(screen.getByRole('button', { name: 'Nakano' }), eventName);
  expect(events).toEqual([expected]);
});
