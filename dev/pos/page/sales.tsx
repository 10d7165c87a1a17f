import { formatDate, formatTime } from '@/domain/dateFormat';
import { formatCount } from '@/domain/numberFormat';

import type { BranchView } from '../server/apiRouter';
import { useBranch } from './branchContext';
import { Button } from './controls';

export function DaySummary({ snapshot, isTrading, uploadedPercent }: BranchView) {
  const { formatAmount } = useBranch();
  return (
    <section className="card row" aria-label="Sales today">
      <div className="fill">
        <h2>Sales today · {formatDate(snapshot.date)}</h2>
        <p className="total" role="group" aria-label="Today's total">
          {formatAmount(snapshot.salesTotal)}
        </p>
        <p className="muted">
          {formatCount(snapshot.salesCount, 'sale', 'en-US')}
          {uploadedPercent < 100 && ` · Uploading history, ${uploadedPercent}%`}
        </p>
      </div>
      <Button action={{ type: 'setTrading', isTrading: !isTrading }}>
        {isTrading ? 'Stop automatic trading' : 'Start automatic trading'}
      </Button>
    </section>
  );
}

export function SaleList({ recentSales }: Pick<BranchView, 'recentSales'>) {
  const { branch, formatAmount } = useBranch();
  if (recentSales.length === 0) return <p className="muted">No sales today. Record one above.</p>;
  return (
    <ul>
      {recentSales.map((sale) => (
        <li key={sale.id} className="row">
          <span>{sale.number}</span>
          <span className="muted fill">
            {formatTime(sale.createdAt, branch.timeZone)} · {sale.customerName ?? 'Walk-in'}
          </span>
          <span className={`chip ${sale.paymentStatus}`}>{sale.paymentStatus}</span>
          <strong className="amount">{formatAmount(sale.total)}</strong>
          <Button
            variant="destructive"
            subject={sale.number}
            action={{ type: 'deleteSale', saleId: sale.id }}
          >
            Delete
          </Button>
        </li>
      ))}
    </ul>
  );
}
