import { addTimeout } from './addTimeout';

it('rejects when the operation never ends', async () => {
  await expect(addTimeout(new Promise(() => {}), 1)).rejects.toThrow('timeoutMs=1');
});

it("resolves with the operation's result", async () => {
  expect(await addTimeout(Promise.resolve('page'), 60_000)).toBe('page');
});
