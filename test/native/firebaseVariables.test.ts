import { FIREBASE_VARIABLES, loadProductionEntry } from '../support/productionEntry';

jest.mock('@/registerApp', () => ({ registerApp: jest.fn() }));

beforeEach(() => jest.resetModules());

it.each(Object.keys(FIREBASE_VARIABLES))('names %s when it is missing at start-up', (name) => {
  expect(() => loadProductionEntry({ [name]: '' })).toThrow(name);
});
