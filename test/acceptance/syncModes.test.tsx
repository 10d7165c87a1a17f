import { setTimeout as sleep } from 'node:timers/promises';

import { screen } from '@testing-library/react-native';

import { buildSnapshot } from '../fakes/recordBuilders';
import { createPublishedPos, expectText, renderPairedApp } from '../support/emulatorApp';
import { pressButton, pressTab, pullToRefresh } from '../support/renderApp';
import { syncBranch } from '../support/testPhone';

// The Firebase SDKs need real timers, so these tests wait in real time.
jest.setTimeout(180_000);

/** Selects `option` in Settings, and then changes the sales total on the desktop to $2,000. */
async function publishAfterSelecting(option) {
  const pos = await createPublishedPos({ snapshot: buildSnapshot({ salesTotal: '1080' }) });
  const { runtime } = await renderPairedApp([pos]);
  await pressButton('Settings');
  await pressTab(option);
  await pressButton(/^Back/);
  // Resolves after the launch's own sync, which could otherwise deliver the change.
  await syncBranch(runtime, pos);
  await pos.publish({ snapshot: buildSnapshot({ salesTotal: '2000' }) });
}

describe('manual sync', () => {
  it('loads no change for two minutes, until a pull', async () => {
    await publishAfterSelecting('Manual');
    await sleep(120_000);
    expect(screen.queryByText('$2,000.00')).toBeNull();

    await pullToRefresh();

    await expectText('$2,000.00');
  });
});

describe('auto interval', () => {
  it('shows a change with the next poll at 30 s', async () => {
    await publishAfterSelecting('30 s');

    await expectText('$2,000.00', 45_000);
  });
});

describe('live sync', () => {
  it('shows a change without a poll', async () => {
    await publishAfterSelecting('Live');

    await expectText('$2,000.00');
  });
});
