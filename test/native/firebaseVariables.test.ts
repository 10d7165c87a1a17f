import { FIREBASE_VARIABLES, loadProductionEntry } from './productionEntry';

jest.mock('@/registerApp', () => ({ registerApp: jest.fn() }));

beforeEach(() => jest.resetModules());

test.each(Object.keys(FIREBASE_VARIABLES))('names %s when it is missing at start-up', (name) => {
  expect(() => loadProductionEntry({ [name]: '' })).toThrow(name);
});
