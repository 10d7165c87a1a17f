import { screen } from '@testing-library/react-native';

import { buildProduct, buildReport } from '../fakes/recordBuilders';
import {
  pressButton,
  pressTab,
  pullToRefresh,
  renderApp,
  renderSyncedApp,
} from '../support/renderApp';
import { createSyncedPhone } from '../support/testPhone';

const buildPoint = (date, revenue) => ({ date, revenue, profit: '0' });

function renderReport(overrides = {}, records = {}) {
  const report = buildReport(overrides);
  return renderSyncedApp(`/reports?period=${report.period}`, { reports: [report], ...records });
}

const findChart = (name) => screen.findByRole('img', { name });

beforeAll(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-08T15:00-05:00'));
});

it('shows the summary figures and their change', async () => {
  await renderReport();

  for (const text of [
    '$1,000.00',
    '↑ 25.0%',
    '$300.00',
    '↑ 20.0%',
    '12 sales',
    '$83.33',
    '30.0%',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('names the dates of each period', async () => {
  const reports = ['today', 'd7', 'd30', 'month'].map((period) => buildReport({ period }));
  await renderSyncedApp('/reports', { reports });

  for (const [tabName, dates] of [
    ['Today', 'Mon 8 Mar'],
    ['7 days', '2 Mar – 8 Mar'],
    ['30 days', '7 Feb – 8 Mar'],
    ['This month', '1 Mar – 8 Mar'],
  ]) {
    await pressTab(tabName);
    expect(await screen.findByRole('heading', { name: dates })).toBeOnTheScreen();
  }
});

it('opens on 7 days when the period parameter is invalid', async () => {
  await renderSyncedApp('/reports?period=year');

  expect(await screen.findByRole('tab', { name: '7 days' })).toBeSelected();
});

it('shows a recovery from a loss as an increase', async () => {
  await renderReport({ profit: '480', prevProfit: '-755.90' });

  expect(await screen.findByLabelText('Up 163.5%')).toBeOnTheScreen();
});

it('shows a dash for a change from 0', async () => {
  await renderReport({ prevRevenue: '0' });

  expect(await screen.findByLabelText('No comparison')).toHaveTextContent('—');
});

it('says when a report is from an earlier day', async () => {
  await renderReport({ series: [buildPoint('2027-03-07', '1000')] });

  expect(await screen.findByText(/This report is from Sun 7 Mar/)).toBeOnTheScreen();
});

it('dates an unchanged empty report by its latest publication', async () => {
  const now = Date.now();
  Date.now.mockReturnValue(now - 86_400_000);
  const { pos, services } = await createSyncedPhone({ reports: [buildReport({ series: [] })] });
  Date.now.mockReturnValue(now);
  pos.publish({ reports: [buildReport({ series: [] })] });

  await renderApp(services, '/reports?period=today');

  expect(await screen.findByRole('heading', { name: 'Mon 8 Mar' })).toBeOnTheScreen();
});

it("charts today by the store's hours", async () => {
  await renderReport({
    series: [buildPoint('2027-03-08T16:00Z', '70'), buildPoint('2027-03-08T14:00Z', '30')],
  });

  expect(
    await findChart(/by hour\. Revenue: latest \$70\.00 \(Hour from 11:00\)/),
  ).toBeOnTheScreen();
});

it('charts a negative day between missing days', async () => {
  await renderReport({ period: 'd7', series: [buildPoint('2027-03-05', '-25')] });

  expect(
    await findChart(/Revenue: latest \$0\.00 \(Mon 8 Mar\).*lowest −\$25\.00 \(Fri 5 Mar\)/),
  ).toBeOnTheScreen();
});

it('explains a report without a series or products', async () => {
  await renderReport({ revenue: '0', salesCount: 0, series: [], topProducts: [] });

  expect(await screen.findByText(/no chart for this period/)).toBeOnTheScreen();
  expect(screen.getByText(/no products for this period/)).toBeOnTheScreen();
});

it('ranks the top products by quantity', async () => {
  const topProducts = ['9', '10'].map((qty) => ({ productId: qty, name: `Tea ${qty}`, qty }));
  await renderReport({ topProducts });

  expect((await screen.findAllByText(/^Tea/))[0]).toHaveTextContent('Tea 10');
});

it('opens a top product', async () => {
  await renderReport({}, { products: [buildProduct()] });

  await pressButton(/Oat milk/);

  expect(await screen.findByText('$4.50')).toBeOnTheScreen();
});

it('replaces the state of an unpublished period after a pull', async () => {
  const { pos } = await renderReport();
  await pressTab('30 days');
  await screen.findByText('No report for 30 days');
  pos.publish({ reports: [buildReport({ period: 'd30', revenue: '9000' })] });

  await pullToRefresh();

  expect(await screen.findByText('$9,000.00')).toBeOnTheScreen();
});
