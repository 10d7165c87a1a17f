import { buildParty, buildProduct, buildSale } from '../fakes/recordBuilders';
import { createSyncedPhone, flushTasks, startEffects } from './testPhone';

/** Creates a phone in manual mode whose branch has a product, a customer and a threshold of 500. */
export function createAlertPhone(settings = {}) {
  return createSyncedPhone(
    { products: [buildProduct()], parties: [buildParty()] },
    { branch: { largeSaleThreshold: '500' }, settings: { syncMode: 'manual', ...settings } },
  );
}

export async function startAlertPhone(settings = {}) {
  const phone = await createAlertPhone(settings);
  startEffects(phone.runtime);
  await flushTasks();
  return phone;
}

export async function publishRecords(pos, records) {
  pos.publish(records);
  await flushTasks();
}

export const publishSale = (pos, total = '650') =>
  publishRecords(pos, { sales: [buildSale({ total })] });

export const getNotificationTitles = ({ push }) => push.notifications.map(({ title }) => title);
