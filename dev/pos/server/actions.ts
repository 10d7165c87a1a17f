import { z } from 'zod';

import type { Shop } from '../createShop';
import type { Terminal } from './terminal';

const optionalText = z.string().optional();

export const actionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('recordSale'),
    total: z.string(),
    paid: optionalText,
    customerId: optionalText,
  }),
  z.object({ type: z.literal('openDue'), amount: z.string(), customerId: optionalText }),
  z.object({ type: z.literal('settleDue'), customerId: optionalText }),
  z.object({ type: z.literal(['sellToLowStock', 'restockProduct']), productId: optionalText }),
  z.object({ type: z.literal('deleteSale'), saleId: z.string() }),
  z.object({ type: z.literal('revokeDevice'), deviceId: z.string().min(1) }),
  z.object({ type: z.literal('setTrading'), isTrading: z.boolean() }),
  z.object({ type: z.literal('refreshCode') }),
]);

export type Action = z.infer<typeof actionSchema>;

const CONFIRMATIONS = {
  recordSale: 'Sale recorded.',
  openDue: 'Due opened.',
  settleDue: 'Due settled.',
  sellToLowStock: 'Sold down to the reorder level.',
  restockProduct: 'Product restocked.',
  deleteSale: 'Sale deleted.',
};

function changeBooks(shop: Shop, action: Extract<Action, { type: keyof Shop }> & { now: number }) {
  if (action.type === 'recordSale') return shop.recordSale(action);
  if (action.type === 'openDue') return shop.openDue(action);
  return action.type === 'deleteSale' ? shop.deleteSale(action) : shop[action.type](action);
}

/** Performs `action`, and returns the page's confirmation once the server has accepted it. */
export async function performAction(terminal: Terminal, action: Action): Promise<string> {
  switch (action.type) {
    case 'revokeDevice':
      await terminal.client.revokeDevice(action.deviceId);
      return 'Device revoked.';
    case 'setTrading':
      terminal.status.isTrading = action.isTrading;
      return `Automatic trading is ${action.isTrading ? 'on' : 'off'}.`;
    case 'refreshCode':
      terminal.pairingDisplay.discardCode();
      return 'Pairing code refreshed.';
    default:
      await terminal.runOperation((now) => changeBooks(terminal.shop, { ...action, now }));
      return CONFIRMATIONS[action.type];
  }
}
