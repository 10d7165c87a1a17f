import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { getAdminEnvironment } from '../../dev/emulatorSettings';
import { rotateApiKey } from '../../functions/src/branches';
import { createEmulatorPos, getAdminFirestore, sendPosRequest } from '../support/emulatorPos';

async function runScript(command) {
  const env = { ...process.env, ...getAdminEnvironment() };
  const { stdout } = await promisify(exec)(`npm run --silent ${command}`, { env });
  return JSON.parse(stdout);
}

const requestBranch = ({ apiKey }) => sendPosRequest(apiKey, 'GET', '/v1/branch');

it('creates a branch and prints a working key', async () => {
  const created = await runScript(
    'branch:create -- --name "銀座 店" --currency jpy --time-zone Asia/Tokyo',
  );
  expect(await (await requestBranch(created)).json()).toEqual({
    id: created.branchId,
    name: '銀座 店',
    currency: 'JPY',
    timeZone: 'Asia/Tokyo',
    dayStartHour: 0,
    largeSaleThreshold: '0',
  });
});

it('accepts only the new key after a rotation', async () => {
  const pos = await createEmulatorPos();
  const rotated = await runScript(`branch:rotate-key -- --branch-id ${pos.branchId}`);
  expect((await requestBranch(pos)).status).toBe(401);
  expect((await requestBranch(rotated)).status).toBe(200);
});

it('exits with 1 and names a missing option', async () => {
  await expect(runScript('branch:create -- --name Pier')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Missing --currency'),
  });
});

it.each([
  ['currency', 'UDS'],
  ['timeZone', 'New York'],
])('refuses to create a branch with the %s %p', async (field, value) => {
  await expect(createEmulatorPos({ [field]: value })).rejects.toThrow(`${field}: `);
});

it('refuses to replace an existing branch', async () => {
  const { branchId } = await createEmulatorPos();
  await expect(createEmulatorPos({ id: branchId })).rejects.toThrow('already exists');
});

it('refuses to create a key for an unknown branch', async () => {
  await expect(rotateApiKey(getAdminFirestore(), 'unknown')).rejects.toThrow('does not exist');
});
