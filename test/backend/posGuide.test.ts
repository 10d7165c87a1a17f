import { readFileSync } from 'node:fs';

import { closeClients, pairDevice } from '../support/emulatorDevice';
import { createEmulatorPos, sendPosRequest } from '../support/emulatorPos';

const EXAMPLE_PATTERN =
  /```http\n(?<method>[A-Z]+) (?<path>\S+)\n(?<body>[^`]*)```\s+```http\nHTTP\/1.1 (?<status>\d+).*\n(?<expected>[^`]*)```/g;
const GENERATED_FIELDS = ['id', 'branchId', 'exp', 'updatedAt', 'pairedAt', 'lastSignInAt'];

// The server skips old sales, so the examples run with the current date.
const guide = readFileSync(require.resolve('../../docs/pos-integration.md'), 'utf8').replaceAll(
  '2027-01-08',
  new Date().toISOString().slice(0, 10),
);
const examples = [...guide.matchAll(EXAMPLE_PATTERN)].map(({ groups }) => ({ ...groups }));

/** Replaces each value that differs between runs with its type. */
function parseResponse(json) {
  return JSON.parse(json, function maskGeneratedValue(key, value) {
    const isPairingCode = key === 'code' && 'exp' in this;
    return isPairingCode || GENERATED_FIELDS.includes(key) ? typeof value : value;
  });
}

let pos;
let device;

beforeAll(async () => {
  pos = await createEmulatorPos();
  device = await pairDevice(pos, 'Pixel 9');
});
afterAll(closeClients);

it('finds a request and a response in every HTTP block', () => {
  expect(guide.match(/```http/g)).toHaveLength(examples.length * 2);
});

it.each(examples)('answers $method $path with the documented $status', async (example) => {
  const path = example.path.replace('{id}', device.id);
  const response = await sendPosRequest(
    pos.apiKey,
    example.method,
    path,
    example.body || undefined,
  );
  expect(parseResponse(await response.text())).toEqual(parseResponse(example.expected));
  expect(response.status).toBe(Number(example.status));
});
