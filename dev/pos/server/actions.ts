import { z } from 'zod';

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

/** Performs `action`, and returns the page's confirmation once the server has accepted it. */
export async function performAction(terminal: Terminal, action: Action): Promise<string> {
  const { client, runOperation, shop } = terminal;
  switch (action.type) {
    case 'recordSale':
      await runOperation((now) => shop.recordSale({ ...action, now }));
      return 'Sale recorded.';
    case 'openDue':
      await runOperation((now) => shop.openDue({ ...action, now }));
      return 'Due opened.';
    case 'settleDue':
      await runOperation((now) => shop.settleDue({ ...action, now }));
      return 'Due settled.';
    case 'sellToLowStock':
      await runOperation((now) => shop.sellToLowStock({ ...action, now }));
      return 'Sold down to the reorder level.';
    case 'restockProduct':
      await runOperation((now) => shop.restockProduct({ ...action, now }));
      return 'Product restocked.';
    case 'deleteSale':
      await runOperation((now) => shop.deleteSale({ ...action, now }));
      return 'Sale deleted.';
    case 'revokeDevice':
      await client.revokeDevice(action.deviceId);
      return 'Device revoked.';
    case 'setTrading':
      terminal.status.isTrading = action.isTrading;
      return `Automatic trading is ${action.isTrading ? 'on' : 'off'}.`;
    case 'refreshCode':
      terminal.pairingDisplay.discardCode();
      return 'Pairing code refreshed.';
  }
}
