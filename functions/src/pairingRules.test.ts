import { createDeviceDocument, createPairingPayload, isRedeemable } from './pairingRules';

it.each([
  [299_999, true],
  [300_000, false],
])('reports a code aged %d ms as redeemable: %p', (ageMs, expected) => {
  const { exp } = createPairingPayload('harbor', 'code', 0);
  expect(isRedeemable({ exp, isUsed: false }, ageMs)).toBe(expected);
});

it.each([null, '  '])('replaces the device name %p with a default', (name) => {
  expect(createDeviceDocument('id', name, 0).name).toBe('Phone');
});

it('truncates a long device name', () => {
  expect(createDeviceDocument('id', 'a'.repeat(500), 0).name).toHaveLength(100);
});
