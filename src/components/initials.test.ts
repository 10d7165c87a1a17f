import { getInitials } from './initials';

test.each([
  ['Juniper Café', 'JC'],
  ['  e\u0301cole   du nord', 'ÉD'],
  ['Smith & (Sons)', 'SS'],
  ['中野商店', '中'],
  ['𠮷野家', '𠮷'],
  ['Кафе Москва', 'КМ'],
  ['☕ ---', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
