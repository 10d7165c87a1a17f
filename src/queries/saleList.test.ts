import { buildParty, buildSale } from '../../test/fakes/recordBuilders';
import { createSyncedPhone, getBranch, getDaysAgo, syncBranch } from '../../test/support/testPhone';
import { saleListQuery } from './saleList';

/** 40 sales at one time on each of 5 days. Only the last sale of days 1 and 4 is unpaid. */
const HISTORY = [0, 1, 2, 3, 4].map(getDaysAgo).flatMap((createdAt, dayIndex) =>
  Array.from({ length: 40 }, (_, index) => {
    const id = `S${dayIndex}-${index}`;
    const paymentStatus = ['S1-39', 'S4-39'].includes(id) ? 'unpaid' : 'paid';
    return buildSale({ id, number: id, createdAt, paymentStatus });
  }),
);
const CUSTOMER_SALE = {
  sales: [buildSale({ customerId: 'party-1' })],
  parties: [buildParty({ name: 'Juniper Café' })],
};

function loadList({ runtime, pos }, { oldestViewedDate = null, ...filter } = {}, context = {}) {
  return saleListQuery.load(
    getBranch(runtime, pos).cache,
    { filter: { range: null, status: null, searchText: '', ...filter }, oldestViewedDate },
    { signal: new AbortController().signal, emitPartial() {}, ...context },
  );
}

const listIds = ({ days }) => days.flatMap(({ sales }) => sales.map(({ id }) => id));

it('loads only the newest day for the first page', async () => {
  const data = await loadList(await createSyncedPhone({ sales: HISTORY }));

  expect(data).toMatchObject({ days: [{ total: '4000' }], hasOlderDays: true });
});

it('orders sales of equal time by descending number', async () => {
  const data = await loadList(await createSyncedPhone({ sales: HISTORY }));

  expect(listIds(data).slice(29, 31)).toEqual(['S0-10', 'S0-9']);
});

it('extends one page past the oldest viewed day', async () => {
  const phone = await createSyncedPhone({ sales: HISTORY });
  const oldestViewedDate = (await loadList(phone)).days[0].businessDate;

  expect((await loadList(phone, { oldestViewedDate })).days).toHaveLength(2);
});

it('emits the first match while it scans every day for a rare status', async () => {
  const emitPartial = jest.fn();
  const phone = await createSyncedPhone({ sales: HISTORY });

  const data = await loadList(phone, { status: 'unpaid' }, { emitPartial });

  expect(listIds(emitPartial.mock.lastCall[0])).toEqual(['S1-39']);
  expect(listIds(data)).toEqual(['S1-39', 'S4-39']);
});

it('stops scanning when it is aborted', async () => {
  const controller = new AbortController();
  const context = { signal: controller.signal, emitPartial: () => controller.abort() };

  const data = await loadList(
    await createSyncedPhone({ sales: HISTORY }),
    { searchText: '-39' },
    context,
  );

  expect(listIds(data)).not.toContain('S1-39');
});

it.each([
  ['s-1001', 1],
  ['#1001', 1],
  ['cafe', 1],
  ['MILK oat', 1],
  ['juniper milk', 1],
  ['juniper tea', 0],
  ['(', 0],
])('finds for the search %j %i sales', async (searchText, expectedCount) => {
  const data = await loadList(await createSyncedPhone(CUSTOMER_SALE), { searchText });

  expect(listIds(data)).toHaveLength(expectedCount);
});

it('finds a sale by the new name of its customer', async () => {
  const phone = await createSyncedPhone(CUSTOMER_SALE);
  await loadList(phone, { searchText: 'deli' });
  phone.pos.publish({ parties: [buildParty({ name: 'Pier 9 Deli' })] });
  await syncBranch(phone.runtime, phone.pos);

  expect(listIds(await loadList(phone, { searchText: 'deli' }))).toEqual(['sale-1']);
});
