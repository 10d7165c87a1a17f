import Big from 'big.js';

import { convertDollars, roundMoney } from '../books/amounts';
import type { Product } from '../books/entities';
import { HISTORY_DAY_COUNT, type DemoBranch } from '../demoBranches';
import { getCyclicItem, getPickProbability, type Random } from '../random';
import { joinWords, type ProductTemplate, type Vocabulary } from './vocabulary';

/** The skew with which sales pick from the catalog. */
export const POPULARITY_SKEW = 3;
const AVERAGE_UNITS_PER_SALE = 6;
const REORDER_COVER_DAYS = 5;
const ORDER_COVER_DAYS = 14;
/** Discontinued products start with 0–2 units, so that every dataset has low and empty stock. */
const DISCONTINUED_INTERVAL = 160;
const FIRST_DISCONTINUED_INDEX = 13;

/** Returns a 12-digit UPC-A or a 13-digit EAN-13 in the ranges reserved for in-store use. */
function createBarcode(index: number): string {
  const body = (index % 3 === 1 ? '412345' : '2001234') + String(index).padStart(5, '0');
  const checksum = [...body]
    .reverse()
    .reduce((sum, digit, position) => sum + Number(digit) * (position % 2 === 0 ? 3 : 1), 0);
  return body + ((10 - (checksum % 10)) % 10);
}

/** The first products are the plain templates; the rest are their branded and graded variants. */
function createVariant(vocabulary: Vocabulary, index: number, random: Random): ProductTemplate {
  const { products, brands, grades } = vocabulary;
  const [name, skuPrefix, unit, dollarPrice] = getCyclicItem(products, index);
  const variantIndex = Math.floor(index / products.length);
  const brand = getCyclicItem(brands, variantIndex);
  const grade = getCyclicItem(grades, Math.floor(variantIndex / brands.length));
  const priceFactor = variantIndex === 0 ? 1 : random.getFloat(0.85, 1.3);
  return [joinWords(brand, grade, name), skuPrefix, unit, dollarPrice * priceFactor];
}

function createListing(branch: DemoBranch, template: ProductTemplate, index: number) {
  const [name, skuPrefix, unit, dollarPrice] = template;
  return {
    collection: 'products' as const,
    id: `product-${index + 1}`,
    name,
    sku: `${skuPrefix}-${String(index + 1).padStart(4, '0')}`,
    unit,
    price: convertDollars(dollarPrice, branch),
  };
}

/** Creates the stock-tracked products, in descending order of popularity. */
export function createProducts(branch: DemoBranch, random: Random): Product[] {
  // The service is the last product of the catalog.
  const trackedCount = branch.size.productCount - 1;
  const unitsPerDay = (branch.size.saleCount / HISTORY_DAY_COUNT) * AVERAGE_UNITS_PER_SALE;
  return Array.from({ length: trackedCount }, (_, index) => {
    const listing = createListing(branch, createVariant(branch.vocabulary, index, random), index);
    const dailyDemand = unitsPerDay * getPickProbability(index, trackedCount, POPULARITY_SKEW);
    const reorderLevel = Math.max(
      random.getInteger(3, 8),
      Math.ceil(dailyDemand * REORDER_COVER_DAYS),
    );
    const orderQuantity = Math.max(
      random.pickItem([24, 36, 48]),
      Math.ceil(dailyDemand * ORDER_COVER_DAYS),
    );
    const isDiscontinued = index % DISCONTINUED_INTERVAL === FIRST_DISCONTINUED_INDEX;
    return {
      ...listing,
      barcode: listing.unit === 'kg' ? null : createBarcode(index),
      cost: roundMoney(new Big(listing.price).times(random.getInteger(58, 74) / 100), branch),
      isStockTracked: true,
      stock: isDiscontinued
        ? Math.floor(index / DISCONTINUED_INTERVAL) % 3
        : reorderLevel + random.getInteger(1, orderQuantity),
      reorderLevel,
      orderQuantity,
      isDiscontinued,
    };
  });
}

export function createService(branch: DemoBranch): Product {
  return {
    ...createListing(branch, branch.vocabulary.service, branch.size.productCount - 1),
    barcode: null,
    cost: '0',
    isStockTracked: false,
    stock: 0,
    reorderLevel: 0,
    orderQuantity: 0,
    isDiscontinued: false,
  };
}
