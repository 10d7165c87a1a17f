import type { BranchProfile } from '@contract/branch';

import type { BranchView, PairingView } from '../server/apiRouter';
import { useActions, usePolling } from './api';
import { BranchContext } from './branchContext';
import { Card } from './controls';
import { DuesForm, SaleForm, StockForm } from './forms';
import { DeviceList, PairingCode } from './pairing';
import { DaySummary, SaleList } from './sales';

export function BranchPanel({ branch }: { branch: BranchProfile }) {
  const url = `/api/branches/${branch.id}`;
  const actions = useActions(`${url}/actions`);
  const { data: view, error: viewError } = usePolling<BranchView>(url, actions.lastResult);
  const pairing = usePolling<PairingView>(`${url}/pairing`, actions.lastResult);
  const result = actions.isPending ? undefined : actions.lastResult;
  const error = viewError ?? result?.error ?? pairing.error;
  const confirmation = actions.isPending ? 'Publishing…' : result?.data?.message;
  const placeholder = <p className="muted">Loading…</p>;

  return (
    <BranchContext value={{ branch, ...actions }}>
      <main>
        {view ? (
          <div className="column">
            <DaySummary {...view} />
            <SaleForm customers={view.customers} />
            <StockForm products={view.products} />
            <DuesForm customers={view.customers} />
            <Card title="Latest sales">
              <SaleList recentSales={view.recentSales} />
            </Card>
          </div>
        ) : (
          placeholder
        )}
        <div className="column">
          <Card title="Pair a phone">
            {pairing.data ? <PairingCode {...pairing.data} /> : placeholder}
          </Card>
          <Card title="Paired devices">
            {pairing.data ? <DeviceList {...pairing.data} /> : placeholder}
          </Card>
        </div>
      </main>
      <p className="toast" role="alert">
        {error}
      </p>
      <p className="toast" role="status">
        {error ? null : confirmation}
      </p>
    </BranchContext>
  );
}
