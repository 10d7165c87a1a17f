import { createSyncedPhone, pairBranch, syncBranch } from '../../test/support/testPhone';
import { loadAlertDays } from './alertHistory';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-06-02T20:00Z') }));

const buildAlerts = (...times) =>
  times.map((time) => ({
    id: time,
    type: 'lowStock',
    refId: 'product-1',
    title: 'Low stock',
    createdAt: `2027-${time}:00Z`,
  }));

async function listDays({ branches, settings }) {
  const { alerts } = settings.getState();
  const days = await loadAlertDays(branches.getState().branches, alerts, Date.now());
  return days.map(({ label, entries }) => [label, ...entries.map(({ alert }) => alert.id)]);
}

it("divides days at the branch's dayStartHour", async () => {
  const alerts = buildAlerts('06-02T07:59', '06-02T08:00');
  const { runtime } = await createSyncedPhone({ alerts }, { branch: { dayStartHour: 4 } });

  expect(await listDays(runtime)).toEqual([
    ['Today', '06-02T08:00'],
    ['Yesterday', '06-02T07:59'],
  ]);
});

it("merges branches by each one's own day", async () => {
  const { server, runtime } = await createSyncedPhone({
    alerts: buildAlerts('06-02T14:00', '06-02T02:30'),
  });
  const tokyoPos = server.createBranch({ timeZone: 'Asia/Tokyo' });
  tokyoPos.publish({ alerts: buildAlerts('06-02T16:00', '06-02T03:00', '06-01T03:00') });
  await pairBranch(runtime, tokyoPos);
  await syncBranch(runtime, tokyoPos);

  expect(await listDays(runtime)).toEqual([
    ['Today', '06-02T16:00', '06-02T14:00'],
    ['Yesterday', '06-02T03:00', '06-02T02:30'],
    ['Tue 1 Jun', '06-01T03:00'],
  ]);
});
