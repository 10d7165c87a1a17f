import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Rect } from 'react-native-svg';

import { DARK_COLORS } from '@/theme/colors';

import { renderPrimitive } from '../../../test/setup/renderPrimitive';
import { FlowChart } from './FlowChart';
import { TrendChart } from './TrendChart';

const DAYS = Array.from({ length: 30 }, (_, index) => `${index + 1} Dec`);
const AMOUNTS = DAYS.map((_, index) => `${index + 1}.25`);

function buildTrendChart(values, labels = DAYS) {
  return (
    <TrendChart
      title="Sales"
      labels={labels}
      series={[{ label: 'Revenue', tone: 'accent', values }]}
    />
  );
}

function tapChart(x) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x }]),
  );
}

test('the summary names the latest, highest and lowest amounts', () => {
  renderPrimitive(buildTrendChart(['100', '-25', '9']));
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Sales. Revenue: latest $9.00 (3 Dec), highest $100.00 (1 Dec), lowest −$25.00 (2 Dec).',
  );
});

test.each([1, 2, 17, 29, 30])(
  'a tap on the end dot of %s points shows its amount',
  async (count) => {
    renderPrimitive(buildTrendChart(AMOUNTS.slice(0, count)));
    await tapChart(screen.UNSAFE_getByType(Circle).props.cx);
    expect(screen.getByText(`$${count}.25`)).toBeOnTheScreen();
  },
);

test.each([0, 1, 15, 28, 29])(
  'a tap on outflow bar %s shows its unsigned amount',
  async (index) => {
    renderPrimitive(
      <FlowChart
        title="Cash flow"
        labels={DAYS}
        inflow={{ label: 'In', tone: 'positive', values: ['250000'] }}
        outflow={{ label: 'Out', tone: 'accent', values: AMOUNTS }}
      />,
    );
    const bars = screen
      .UNSAFE_getAllByType(Rect)
      .filter(({ props }) => props.fill === DARK_COLORS.accent);
    await tapChart(bars[index].props.x + bars[index].props.width / 2);
    expect(screen.getByText(`$${AMOUNTS[index]}`)).toBeOnTheScreen();
  },
);

describe('a selected point', () => {
  beforeEach(async () => {
    renderPrimitive(buildTrendChart(AMOUNTS));
    await tapChart(0);
  });

  test('is cleared by a second tap', async () => {
    await act(() => new Promise(setImmediate)); // Gesture callbacks are replaced asynchronously.
    await tapChart(0);
    expect(screen.queryByText('$1.25')).toBeNull();
  });

  test('shows its new value after an update', () => {
    screen.rerender(buildTrendChart(['7', ...AMOUNTS.slice(1)]));
    expect(screen.getByText('$7.00')).toBeOnTheScreen();
  });

  test('is cleared by other labels', () => {
    screen.rerender(buildTrendChart(['7', '30.25'], ['Mon', 'Tue']));
    expect(screen.queryByText('$7.00')).toBeNull();
  });
});
