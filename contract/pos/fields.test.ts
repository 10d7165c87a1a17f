import { createPosDatetimeSchema, posDecimalSchema } from './fields';

describe('decimals', () => {
  it.each([
    ['12.50', '12.5'],
    [12.5, '12.5'],
    ['12.50000000', '12.5'],
    [' 007.5', '7.5'],
    ['-.5', '-0.5'],
    ['-0.00', '0'],
    ['0E-8', '0'],
    ['1E+3', '1000'],
    [1e-6, '0.000001'],
    ['9999999999999.999999', '9999999999999.999999'],
  ])('stores %p as %p', (input, expected) => {
    expect(posDecimalSchema.parse(input)).toBe(expected);
  });

  it.each([
    [0.1 + 0.2, '0.3'],
    [0.3 - 0.1 - 0.2, '0'],
    [100.1 - 100, '0.1'],
    [123456789.1 + 0.1, '123456789.2'],
  ])('removes the binary rounding error of %p', (input, expected) => {
    expect(posDecimalSchema.parse(input)).toBe(expected);
  });

  it.each([
    '1,234.50',
    '12,50',
    '$5',
    '',
    '1.2345678',
    1.2345678,
    1e-7,
    1e13,
    1e21,
    '1e999',
    null,
    undefined,
  ])('rejects %p and shows the expected form', (input) => {
    expect(posDecimalSchema.safeParse(input).error.issues).toMatchObject([
      { message: expect.stringContaining('"1234.50"') },
    ]);
  });
});

describe('datetimes in New York', () => {
  const schema = createPosDatetimeSchema('America/New_York');

  it.each([
    ['2027-01-08T20:31:00Z', '2027-01-08T20:31:00.000Z'],
    ['2027-01-08T20:31:00+0530', '2027-01-08T15:01:00.000Z'],
    ['2027-01-08 20:31:00+01', '2027-01-08T19:31:00.000Z'],
    ['2027-01-08 15:31:00.1234567 -05:00', '2027-01-08T20:31:00.123Z'],
    ['2027-01-08T23:59:59.9999999', '2027-01-09T04:59:59.999Z'],
    ['2027-07-08 15:31', '2027-07-08T19:31:00.000Z'],
  ])('stores %s as %s', (input, expected) => {
    expect(schema.parse(input)).toBe(expected);
  });

  it('moves a time in the daylight-saving gap forward', () => {
    expect(schema.parse('2027-03-14 02:30:00')).toBe('2027-03-14T07:30:00.000Z');
  });

  it('takes the first occurrence of a time in the daylight-saving overlap', () => {
    expect(schema.parse('2027-11-07 01:30:00')).toBe('2027-11-07T05:30:00.000Z');
  });

  it.each([
    '01/02/2027 10:00',
    '2027-02-30T10:00:00Z',
    '2027-01-08',
    '2027-01-08T10:00+99:00',
    1799440260,
  ])('rejects %p and shows the expected form', (input) => {
    expect(() => schema.parse(input)).toThrow('Expected an ISO 8601 datetime');
  });

  it('rejects a local time whose UTC year has five digits', () => {
    expect(schema.safeParse('9999-12-31T23:59:59').success).toBe(false);
  });
});
