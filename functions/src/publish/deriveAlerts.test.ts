import { createMemoryServer } from '../../../test/fakes/memoryServer';
import { buildParty, buildProduct, buildSale } from '../../../test/fakes/recordBuilders';
import { DAY_MS, toInstant } from '../time';

let server;
let pos;

beforeEach(() => {
  server = createMemoryServer();
  pos = server.createBranch();
});

const getAlerts = () => pos.getDocuments('alerts');
const getAlertAmounts = () => getAlerts().map(({ amount }) => amount);

async function pairDevice(largeSaleThreshold) {
  const { deviceToken } = await server.backend.redeemPairing(pos.createPairingCode());
  const session = server.backend.openSession({ branchId: pos.branchId, deviceToken });
  await session.registerPush({ pushToken: null, largeSaleThreshold });
}

describe('low stock at a reorder level of 5', () => {
  function publishStock(levels, overrides = {}) {
    for (const stock of levels) pos.publish({ products: [buildProduct({ stock, ...overrides })] });
  }

  it('describes the product and its remaining stock', () => {
    publishStock([6, 0.25], { unit: 'kg' });
    expect(getAlerts()).toMatchObject([
      { type: 'lowStock', refId: 'product-1', subject: 'Oat milk', amount: '0.25', unit: 'kg' },
    ]);
  });

  it.each([
    ['alerts at the level', [6, 5], ['5']],
    ['alerts once while the product stays low', [6, 4, 2, -3], ['4']],
    ['alerts again after a recovery', [6, 4, 9, 3], ['4', '3']],
    ['ignores a product that is first published as low', [3], []],
  ])('%s', (_description, levels, expected) => {
    publishStock(levels);
    expect(getAlertAmounts()).toEqual(expected);
  });

  it('ignores a product that does not track stock', () => {
    publishStock([6, 0], { isStockTracked: false });
    expect(getAlerts()).toEqual([]);
  });
});

describe('dues', () => {
  it.each([
    ['customer', [60], [{ type: 'dueOpened', amount: '60', subject: 'Corner Cafe' }]],
    ['customer', [-5, 60, 80, 20], [{ type: 'dueOpened' }]],
    ['customer', [60, 0], [{ type: 'dueOpened' }, { type: 'dueSettled', refId: 'party-1' }]],
    ['customer', [60, -5, 0], [{ type: 'dueOpened' }, { type: 'dueSettled' }]],
    ['customer', [100, 0.004], [{ type: 'dueOpened' }, { type: 'dueSettled' }]],
    ['customer', [0, 0.004], []],
    ['supplier', [60, 0], []],
  ])('follows the %s balances %j', (kind, balances, expected) => {
    for (const balance of balances) pos.publish({ parties: [buildParty({ kind, balance })] });
    expect(getAlerts()).toMatchObject(expected);
  });
});

describe('large sales', () => {
  it.each([
    { device: '500', branch: '1000', total: '500', alertCount: 1 },
    { device: '500', branch: '100', total: '499.99', alertCount: 0 },
    { device: '0', branch: '100', total: '100', alertCount: 1 },
    { device: '0', branch: '0', total: '9000', alertCount: 0 },
  ])('applies the effective threshold: %j', async ({ device, branch, total, alertCount }) => {
    pos.updateBranch({ largeSaleThreshold: branch });
    await pairDevice(device);
    pos.publish({ sales: [buildSale({ total })] });
    expect(getAlerts()).toHaveLength(alertCount);
  });

  describe('at a threshold of 500', () => {
    const publishSale = (overrides) =>
      pos.publish({ sales: [buildSale({ total: '650', ...overrides })] });

    beforeEach(() => pairDevice('500'));

    it('describes the sale and its business date', () => {
      publishSale();
      const [{ businessDate }] = pos.getDocuments('sales');
      expect(getAlerts()).toMatchObject([
        { type: 'largeSale', refId: 'sale-1', subject: 'S-1001', amount: '650', businessDate },
      ]);
    });

    it.each([
      ['refunded', { paymentStatus: 'refunded' }],
      ['over 24 hours old', { createdAt: toInstant(Date.now() - DAY_MS - 1) }],
    ])('ignores a sale that is %s', (_description, overrides) => {
      publishSale(overrides);
      expect(getAlerts()).toEqual([]);
    });

    it('ignores an edit that reaches no further threshold', () => {
      publishSale();
      publishSale({ total: '700' });
      expect(getAlertAmounts()).toEqual(['650']);
    });

    it("updates the one alert when an edit reaches another device's threshold", async () => {
      await pairDevice('1000');
      publishSale();
      publishSale({ total: '1200' });
      expect(getAlertAmounts()).toEqual(['1200']);
    });

    it("stores the POS's own alert instead of the derived one", () => {
      const sale = buildSale({ total: '650' });
      const alert = { id: 'own', type: 'largeSale', refId: sale.id, title: 'Catering order' };
      pos.publish({ sales: [sale], alerts: [{ ...alert, createdAt: sale.createdAt }] });
      expect(getAlerts()).toMatchObject([{ ...alert, businessDate: expect.any(String) }]);
    });
  });
});

it('derives nothing from a backfill', () => {
  pos.publish({ isBackfill: true, parties: [buildParty({ balance: '60' })] });
  expect(getAlerts()).toEqual([]);
});
