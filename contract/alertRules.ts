import { compareDecimals, isPositive } from './decimal';
import type { Product } from './documents';
import type { Decimal } from './fields';

export function isLowStock(
  product: Pick<Product, 'isStockTracked' | 'stock' | 'reorderLevel'>,
): boolean {
  return product.isStockTracked && compareDecimals(product.stock, product.reorderLevel) <= 0;
}

/** Returns the large-sale threshold that applies to a device, or null when both thresholds are 0. */
export function getEffectiveThreshold(
  deviceThreshold: Decimal,
  branchThreshold: Decimal,
): Decimal | null {
  return [deviceThreshold, branchThreshold].find(isPositive) ?? null;
}

export function reachesThreshold(total: Decimal, threshold: Decimal | null): boolean {
  return threshold !== null && compareDecimals(total, threshold) >= 0;
}
