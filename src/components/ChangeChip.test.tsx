import { screen } from '@testing-library/react-native';

import { renderPrimitive } from '../../test/setup/renderPrimitive';
import { ChangeChip } from './ChangeChip';

test.each([
  ['12.44', '↑ 12.4%', 'Up 12.4%'],
  ['-1.55', '↓ 1.6%', 'Down 1.6%'],
  ['-0.04', '0.0%', 'No change'],
  [null, '—', 'No comparison'],
])('a change of %s shows %s with the label %s', (percent, expectedText, expectedLabel) => {
  renderPrimitive(<ChangeChip percent={percent} />);
  expect(screen.getByLabelText(expectedLabel)).toHaveTextContent(expectedText);
});
