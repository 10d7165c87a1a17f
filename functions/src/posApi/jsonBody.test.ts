import { parseJsonBody } from './jsonBody';

const parseText = (text) => parseJsonBody(Buffer.from(text));

it('ignores a byte order mark', () => {
  expect(parseText('\uFEFF{"sales":[]}')).toEqual({ sales: [] });
});

it('keeps every digit of a number that a double would round', () => {
  expect(parseText('{"total":-1234567890123.000001,"tax":1.5}')).toEqual({
    total: '-1234567890123.000001',
    tax: 1.5,
  });
});

it('leaves a long number inside a string unchanged', () => {
  const body = { memo: 'Ref "A": 1234567890123.000001' };
  expect(parseText(JSON.stringify(body))).toEqual(body);
});

it.each(['', '{"sales":[', '{"total":NaN}'])('rejects %p as invalid JSON', (text) => {
  expect(() => parseText(text)).toThrow('not valid JSON');
});

it('rejects Latin-1 text instead of corrupting it', () => {
  expect(() => parseJsonBody(Buffer.from('{"name":"Café"}', 'latin1'))).toThrow('not valid UTF-8');
});

it('rejects a body over 5 MB before parsing it', () => {
  expect(() => parseJsonBody(Buffer.alloc(5_000_001))).toThrow('the limit is 5 MB');
});
