import type { Href } from 'expo-router';

import type { IsoDate } from '@contract/fields';

/** Without `date`, the screen searches every cached day for the sale. */
export function getSaleHref(id: string, date?: IsoDate): Href {
  return { pathname: '/sale', params: { id, date } };
}

export function getProductHref(id: string): Href {
  return { pathname: '/product', params: { id } };
}

export function getLedgerHref(partyId: string): Href {
  return { pathname: '/ledger', params: { id: partyId } };
}
