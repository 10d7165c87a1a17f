import { sumByAge } from '@/domain/ageing';
import type { PartyKind } from '@/domain/ledger';
import type { AgeingByKind } from '@/queries/ageing';
import type { QueryResult } from '@/stores/useCacheQuery';
import { sumDecimals } from '@contract/decimal';
import type { Decimal, IsoDate } from '@contract/fields';

import { ProportionBar } from '../charts/ProportionBar';
import { Skeleton } from '../Skeleton';
import { QueryFallback } from '../sync/QueryFallback';
import { Typography } from '../Typography';

interface AgeingBarProps {
  result: QueryResult<AgeingByKind>;
  kind: PartyKind;
  owedTotal: Decimal;
  today: IsoDate;
}

export function AgeingBar({ result, kind, owedTotal, today }: AgeingBarProps) {
  const skeleton = <Skeleton height={54} />;
  if (result.status !== 'ready') return <QueryFallback result={result} skeleton={skeleton} />;
  if (!result.data) {
    return (
      <Typography variant="label" tone="textMuted">
        The age of these dues appears once every ledger has synced.
      </Typography>
    );
  }
  const totals = sumByAge(result.data[kind].charges, today);
  // After a sync, the new total arrives before its ageing.
  if (sumDecimals(Object.values(totals)) !== owedTotal) return skeleton;
  return (
    <ProportionBar
      parts={[
        { label: '0–30 days', tone: 'accent', value: totals.upTo30Days },
        { label: '31–60 days', tone: 'warning', value: totals.upTo60Days },
        { label: 'Older', tone: 'negative', value: totals.older },
      ]}
    />
  );
}
