import { DATASET_SIZES } from '../../dev/pos/demoBranches';
import { startSimulator } from '../../dev/pos/startSimulator';
import { launchChromium } from '../../dev/runner/chromium';
import { servePreview } from '../../dev/runner/servePreview';

const SETUP_TIMEOUT_MS = 480_000;

let browser, preview, simulator, phone, desktop;
const consoleErrors = [];

const parseCents = (text) => Number(/\$([\d,]+\.\d\d)/.exec(text)[1].replace(/\D/g, ''));
const formatCents = (cents) =>
  (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
const getSalesTotal = () => phone.getByRole('button', { name: /Sales today/i });

beforeAll(async () => {
  browser = await launchChromium();
  simulator = await startSimulator({ size: DATASET_SIZES.small });
  preview = await servePreview();
  await simulator.seeded;

  const context = await browser.newContext({ locale: 'en-US' });
  context.on('weberror', (error) => consoleErrors.push(error.error().message));
  context.on(
    'console',
    (message) => message.type() === 'error' && consoleErrors.push(message.text()),
  );
  desktop = await context.newPage();
  await desktop.goto(simulator.url);
  phone = await context.newPage();
  await phone.goto(preview.url);

  await phone.getByRole('button', { name: 'Scan pairing code' }).click();
  await phone.getByRole('button', { name: /Harbor Street/ }).click();
  await phone.getByRole('heading', { name: 'Branches' }).waitFor();
  await phone.getByRole('button', { name: /^Harbor Street/ }).click();
  await phone.getByRole('button', { name: 'Turn on notifications' }).click();
  await phone.getByText('Synced just now').waitFor();
}, SETUP_TIMEOUT_MS);

afterEach(() => expect(consoleErrors).toEqual([]));

afterAll(() => Promise.all([browser?.close(), preview?.stop(), simulator?.stop()]));

it('changes the Dashboard by exactly the amount of a sale in the simulator', async () => {
  const expectedTotal = formatCents(parseCents(await getSalesTotal().textContent()) + 12345);

  await desktop.getByLabel('Sale amount').fill('123.45');
  await desktop.getByRole('button', { name: 'Record sale' }).click();
  await desktop.getByText('Sale recorded.').waitFor();
  await phone.getByRole('button', { name: 'Sync now' }).click();
  await getSalesTotal().getByText(expectedTotal).waitFor();

  expect(await desktop.getByLabel("Today's total").textContent()).toContain(expectedTotal);
});

it("opens the product when a low-stock notification's banner is tapped", async () => {
  await desktop.getByRole('button', { name: 'Sell to low stock' }).click();

  await phone.getByRole('button', { name: /is low/ }).click();

  await phone.getByText('Reorder level').waitFor();
  expect(await phone.getByText('Low stock', { exact: true }).isVisible()).toBe(true);
});

it('shows the same figures after a reload in airplane mode', async () => {
  await phone.goto(preview.url);
  await phone.getByText('Synced just now').waitFor();
  const expectedCents = parseCents(await getSalesTotal().textContent());

  await phone.getByLabel('Airplane mode').check();
  await phone.reload();

  await phone.getByText(/^Offline — showing data from/).waitFor();
  expect(parseCents(await getSalesTotal().textContent())).toBe(expectedCents);
});
