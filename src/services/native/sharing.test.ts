import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Share } from 'react-native';

import { createSharingService } from './sharing';

jest.mock('expo-sharing');

const sharing = createSharingService();
const shareFile = (overrides) =>
  sharing.shareFile({
    branchId: 'a',
    fileName: 'sales.csv',
    mimeType: 'text/csv',
    chunks: ['Café,', '12.50'],
    ...overrides,
  });
const getSharedFiles = () => shareAsync.mock.calls.map(([uri]) => new File(uri));

beforeEach(() => shareAsync.mockReset());

it('shares the concatenated chunks as UTF-8', async () => {
  await shareFile();
  expect(await getSharedFiles()[0].text()).toBe('Café,12.50');
});

it('replaces a longer file of the same name', async () => {
  await shareFile();
  await shareFile({ chunks: ['Tea'] });
  expect(await getSharedFiles()[1].text()).toBe('Tea');
});

it('opens one share sheet for a double tap', async () => {
  await Promise.all([shareFile(), shareFile()]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('shares a second file only after the first share sheet closes', async () => {
  const events = [];
  shareAsync.mockImplementation(async () => {
    events.push('open');
    await new Promise(setImmediate);
    events.push('close');
  });
  await Promise.all([shareFile(), shareFile({ fileName: 'ledger.csv' })]);
  expect(events).toEqual(['open', 'close', 'open', 'close']);
});

it('does not share a partial file', async () => {
  async function* generateChunks() {
    yield 'Header';
    throw new Error('Partition is unreadable');
  }
  await expect(shareFile({ chunks: generateChunks() })).rejects.toThrow('unreadable');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('allows a retry after a failure', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(shareFile()).rejects.toThrow();
  await expect(shareFile()).resolves.toBeUndefined();
});

it("deletes only the given branch's files", async () => {
  await shareFile({ branchId: 'a' });
  await shareFile({ branchId: 'b' });
  await sharing.deleteSharedFiles('a');
  expect(getSharedFiles().map((file) => file.exists)).toEqual([false, true]);
});

it('opens no share sheet when the app entered the background during the export', async () => {
  function* generateChunks() {
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    handleChange('background');
    yield 'Header';
  }
  await expect(shareFile({ chunks: generateChunks() })).rejects.toThrow('background');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('shares a message as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareMessage('Hello');
  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});
