import { File, Paths } from 'expo-file-system';

import { fileStore } from './files';

beforeEach(() => fileStore.writeFile('branch', 'sales.json', '["Café"]'));

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory('branch');
});

it('stores a file in the document directory, which the system does not evict', () => {
  expect(new File(Paths.document, 'data/branch/sales.json').textSync()).toBe('["Café"]');
});

it('reads the latest content of a file', async () => {
  await fileStore.writeFile('branch', 'sales.json', '[]');
  expect(await fileStore.readFile('branch', 'sales.json')).toBe('[]');
});

it('lists the files that remain after a deletion', async () => {
  await fileStore.writeFile('branch', 'products.json', '[]');
  await fileStore.deleteFile('branch', 'sales.json');
  expect(await fileStore.listFiles('branch')).toEqual(['products.json']);
});

it('measures a directory in bytes', async () => {
  expect(await fileStore.getDirectorySize('branch')).toBe(9);
});

it.each([
  ['readFile', null],
  ['deleteFile', undefined],
  ['listFiles', []],
  ['deleteDirectory', undefined],
  ['getDirectorySize', 0],
])('resolves %s with %j for a deleted directory', async (method, expected) => {
  await fileStore.deleteDirectory('branch');
  expect(await fileStore[method]('branch', 'sales.json')).toEqual(expected);
});

it('resolves with null for a file that cannot be decoded', async () => {
  jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('Unknown encoding'));
  expect(await fileStore.readFile('branch', 'sales.json')).toBeNull();
});

it('rejects for a file that exists and cannot be read', async () => {
  const error = new Error('Operation not permitted');
  jest.spyOn(File.prototype, 'text').mockRejectedValue(error);
  jest.spyOn(File.prototype, 'bytes').mockRejectedValue(error);
  await expect(fileStore.readFile('branch', 'sales.json')).rejects.toBe(error);
});
