import type { IsoDate } from '@contract/fields';
import type { ReportPeriod } from '@contract/records';

import { createParties } from '../catalog/createParties';
import { createProducts, createService } from '../catalog/createProducts';
import type { Vocabulary } from '../catalog/vocabulary';
import type { DemoBranch } from '../demoBranches';
import { createRandom, type Random } from '../random';
import { convertDollars } from './amounts';
import { createDay } from './days';
import type { Account, Day, Entity, Party, Product, PurchaseOrder, Sale } from './entities';

type AccountId = keyof Vocabulary['accounts'];

export const REGISTER_FLOAT_DOLLARS = 200;

/** The complete state of one store. */
export interface Books {
  branch: DemoBranch;
  random: Random;
  /** The time given to new transactions. It never decreases. */
  time: number;
  today: Day;
  /** Oldest first, ending with `today`. */
  days: Day[];
  products: Product[];
  /** The one product that tracks no stock. */
  service: Product;
  customers: Party[];
  suppliers: Party[];
  accounts: Record<AccountId, Account>;
  salesById: Map<string, Sale>;
  pendingOrders: Set<PurchaseOrder>;
  lastNumbers: Record<'sale' | 'entry' | 'order', number>;
  /** A cache that sales keep current and a new day clears. */
  soldQuantitiesByPeriod: Map<ReportPeriod, Map<Product, number>>;
  /** Entities with unpublished changes, in the order of their last change. */
  changedEntities: Set<Entity>;
  deletedEntities: WeakSet<Entity>;
}

function createAccounts(branch: DemoBranch): Books['accounts'] {
  const createAccount = (id: AccountId, kind: Account['kind'], dollars: number): Account => ({
    collection: 'accounts',
    id,
    kind,
    name: branch.vocabulary.accounts[id],
    balance: convertDollars(dollars, branch),
  });
  return {
    frontRegister: createAccount('frontRegister', 'register', REGISTER_FLOAT_DOLLARS),
    deliRegister: createAccount('deliRegister', 'register', REGISTER_FLOAT_DOLLARS),
    operating: createAccount('operating', 'bank', 2000 + branch.size.saleCount),
    creditLine: createAccount('creditLine', 'bank', -1240),
  };
}

/** Creates the opening balances and stock at the start of `firstDate`, with no transactions. */
export function createBooks(branch: DemoBranch, seed: number, firstDate: IsoDate): Books {
  const random = createRandom(seed);
  const today = createDay(firstDate, branch);
  return {
    branch,
    random,
    time: today.startTime,
    today,
    days: [today],
    products: createProducts(branch, random),
    service: createService(branch),
    ...createParties(branch),
    accounts: createAccounts(branch),
    salesById: new Map(),
    pendingOrders: new Set(),
    lastNumbers: { sale: 10_000, entry: 0, order: 1000 },
    soldQuantitiesByPeriod: new Map(),
    changedEntities: new Set(),
    deletedEntities: new WeakSet(),
  };
}

export function markChanged(books: Books, entity: Entity): void {
  books.changedEntities.delete(entity);
  books.changedEntities.add(entity);
}

export function markDeleted(books: Books, entity: Entity): void {
  books.deletedEntities.add(entity);
  markChanged(books, entity);
}
