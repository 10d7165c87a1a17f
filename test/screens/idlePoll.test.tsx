import { act, screen } from '@testing-library/react-native';

import { buildLedgerEntry, buildParty, buildProduct, buildSale } from '../fakes/recordBuilders';
import { renderSyncedApp } from '../support/renderApp';
import { syncBranch } from '../support/testPhone';

const mockOnRender = jest.fn();

// Jest runs without React Compiler, whose memoization can only remove further renders.
jest.mock('@shopify/flash-list', () => {
  const { Profiler } = jest.requireActual('react');
  const library = jest.requireActual('@shopify/flash-list');
  function FlashList({ renderItem, ...props }) {
    mockOnRender('list');
    const renderProfiledItem = (info) => (
      <Profiler id="row" onRender={(id) => mockOnRender(id)}>
        {renderItem(info)}
      </Profiler>
    );
    return <library.FlashList {...props} renderItem={renderProfiledItem} />;
  }
  return { ...library, FlashList };
});

/** Returns one row for each list, all of which show `text`. */
function buildRecords(text) {
  const createdAt = new Date().toISOString();
  return {
    sales: [buildSale({ number: text })],
    products: [buildProduct({ name: text })],
    parties: [buildParty({ name: text, balance: '40' })],
    ledger: [buildLedgerEntry({ memo: text })],
    alerts: [{ id: 'alert-1', type: 'dueOpened', refId: 'party-1', title: text, createdAt }],
  };
}

async function renderList(path) {
  const phone = await renderSyncedApp(path, buildRecords('Original'));
  await screen.findAllByText(/Original/);
  // FlashList renders its first rows over several animation frames.
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  mockOnRender.mockClear();
  return phone;
}

describe.each([
  '/sales',
  '/inventory',
  '/accounts?view=customers',
  '/ledger?id=party-1',
  '/alerts',
])('The list at %s', (path) => {
  it('does not render again after a poll that finds only a heartbeat', async () => {
    const { pos, runtime } = await renderList(path);

    pos.publish({});
    await act(() => syncBranch(runtime, pos));

    expect(mockOnRender.mock.calls).toEqual([]);
  });

  it('renders again after a poll that finds a changed record', async () => {
    const { pos, runtime } = await renderList(path);

    pos.publish(buildRecords('Changed'));
    await act(() => syncBranch(runtime, pos));
    await screen.findAllByText(/Changed/);

    expect(mockOnRender).toHaveBeenCalledWith('row');
  });
});
