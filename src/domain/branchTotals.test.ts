import { getBranchTotals } from './branchTotals';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';

function buildBranch(name, salesTotal, { date = TODAY, ...overrides } = {}) {
  const sales = salesTotal === null ? null : { date, salesTotal, salesCount: 2 };
  return { id: name, name, currency: 'USD', today: TODAY, isOutdated: false, sales, ...overrides };
}

it('adds the sales of one currency and day exactly', () => {
  expect(getBranchTotals([buildBranch('A', '0.1'), buildBranch('B', '0.2')])).toMatchObject([
    { currency: 'USD', date: TODAY, isToday: true, salesTotal: '0.3', salesCount: 4 },
  ]);
});

it('lists the largest share first', () => {
  const [total] = getBranchTotals([buildBranch('A', '250'), buildBranch('B', '750')]);

  expect(total.shares).toMatchObject([
    { name: 'B', percent: '75' },
    { name: 'A', percent: '25' },
  ]);
});

it.each([
  ['another currency', buildBranch('B', '5', { currency: 'JPY' })],
  ['an earlier day', buildBranch('B', '5', { date: YESTERDAY })],
  ['no figures', buildBranch('B', null)],
])('has no total when the second branch has %s', (_description, branch) => {
  expect(getBranchTotals([buildBranch('A', '10'), branch])).toEqual([]);
});

it('gives the reason for each excluded branch', () => {
  const [total] = getBranchTotals([
    buildBranch('A', '10'),
    buildBranch('B', '20'),
    buildBranch('C', '40', { currency: 'JPY' }),
    buildBranch('D', '80', { date: YESTERDAY }),
    buildBranch('E', null),
  ]);

  expect(total.exclusions).toEqual([
    { name: 'C', reason: 'in JPY' },
    { name: 'D', reason: 'figures from Thu 7 Jan' },
    { name: 'E', reason: 'no figures yet' },
  ]);
});

it('has a separate total for each day, latest first', () => {
  const totals = getBranchTotals([
    buildBranch('A', '1', { date: YESTERDAY }),
    buildBranch('B', '2', { date: YESTERDAY }),
    buildBranch('C', '10'),
    buildBranch('D', '20'),
  ]);

  expect(totals).toMatchObject([
    { date: TODAY, isToday: true, salesTotal: '30' },
    { date: YESTERDAY, isToday: false, salesTotal: '3' },
  ]);
});

it('is not for today when the day has ended in one time zone', () => {
  const branches = [buildBranch('A', '1'), buildBranch('B', '2', { today: '2027-01-09' })];

  expect(getBranchTotals(branches)).toMatchObject([{ date: TODAY, isToday: false }]);
});

it.each([
  ['0', '0', '0'],
  ['100', '-15', '85'],
])('gives no percentages for %s and %s', (first, second, salesTotal) => {
  expect(getBranchTotals([buildBranch('A', first), buildBranch('B', second)])).toMatchObject([
    { salesTotal, shares: [{ percent: null }, { percent: null }] },
  ]);
});

it('names an included branch whose figures are outdated', () => {
  const branches = [buildBranch('A', '1'), buildBranch('B', '2', { isOutdated: true })];

  expect(getBranchTotals(branches)).toMatchObject([{ salesTotal: '3', outdatedNames: ['B'] }]);
});
