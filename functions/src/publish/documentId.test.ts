import fc from 'fast-check';

import { encodeDocumentId } from './documentId';

it.each([
  ['sale_1.a-2', 'sale_1.a-2'],
  ['INV/2027 01', 'INV%2F2027%2001'],
  ['..', '%2E.'],
  ['__x__', '%5F_x__'],
])('encodes %p as %p', (id, expected) => {
  expect(encodeDocumentId(id)).toBe(expected);
});

it('is reversible, so two ids never share a document', () => {
  const idArbitrary = fc.string({ unit: fc.constantFrom(...'%2F/._ \tз😀') });
  fc.assert(
    fc.property(idArbitrary, (id) => {
      expect(decodeURIComponent(encodeDocumentId(id))).toBe(id);
    }),
  );
});
