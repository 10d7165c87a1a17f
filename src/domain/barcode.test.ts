import { listCodeForms, normalizeCode } from './barcode';

it.each([
  ['036000291452', '036000291452'],
  ['0036000291452', '036000291452'],
  ['00036000291452', '036000291452'],
  ['04006381333931', '4006381333931'],
  ['0042', '0042'],
  [' BEV-01\n', 'bev-01'],
])('normalizes %j to %j', (code, expected) => {
  expect(normalizeCode(code)).toBe(expected);
});

it.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('looks up the UPC-E %s as the UPC-A %s too', (code, expected) => {
  expect(listCodeForms(code)).toEqual([code, expected]);
});

it('looks up nothing for a blank code', () => {
  expect(listCodeForms(' ')).toEqual([]);
});
