import { getPosApiUrl } from '../../dev/emulatorSettings';
import { createEmulatorPos, sendPosRequest } from '../support/emulatorPos';

let pos;

beforeAll(async () => {
  pos = await createEmulatorPos();
});

const postRecords = (headers, body) =>
  fetch(`${getPosApiUrl()}/v1/records`, { method: 'POST', headers, body });

async function readError(response) {
  return { status: response.status, ...(await response.json()).error };
}

it.each([{}, { Authorization: 'Bearer unknown' }])(
  'answers 401 to the headers %j',
  async (headers) => {
    const error = await readError(await postRecords(headers, '{}'));
    expect(error).toMatchObject({ status: 401, code: 'unauthenticated' });
  },
);

it.each([
  ['GET', '/v1/records'],
  ['POST', '/v2/records'],
  ['DELETE', '/v1/devices/a%2Fb'],
])('answers 404 to %s %s', async (method, path) => {
  const error = await readError(await sendPosRequest(pos.apiKey, method, path));
  expect(error).toMatchObject({ status: 404, code: 'not-found' });
});

it.each([
  [200, 'a byte order mark', '\uFEFF{}'],
  [400, 'malformed JSON', '{"sales":['],
  [400, 'no content', undefined],
  [413, '501 records', JSON.stringify({ sales: Array(501).fill({}) })],
  [413, 'over 5 MB', `{${' '.repeat(5_000_000)}}`],
])('answers %d to a body with %s', async (status, _description, body) => {
  expect((await sendPosRequest(pos.apiKey, 'POST', '/v1/records', body)).status).toBe(status);
});

it('reads JSON that is sent as plain text', async () => {
  expect((await postRecords({ Authorization: `Bearer ${pos.apiKey}` }, '{}')).status).toBe(200);
});

it('accepts a branch patch that repeats the fixed fields', async () => {
  const profile = { ...(await pos.updateBranch({})), name: 'Pier Road' };
  expect(await pos.updateBranch(profile)).toEqual(profile);
});

it.each([
  ['currency', 'EUR'],
  ['id', 'other'],
  ['name', ' '],
  ['timeZone', 'Eastern Standard Time'],
  ['dayStartHour', 24],
  ['largeSaleThreshold', -1],
  ['updatedAt', '2030-01-01T00:00:00.000Z'],
])('refuses a branch patch with %s %p', async (path, value) => {
  const body = JSON.stringify({ [path]: value });
  const error = await readError(await sendPosRequest(pos.apiKey, 'PATCH', '/v1/branch', body));
  expect(error).toMatchObject({ status: 400, issues: [{ path }] });
});
