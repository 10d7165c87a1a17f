import { z } from 'zod';

import { LedgerScreen } from '@/components/ledger/LedgerScreen';
import { useRouteParams } from '@/components/navigation/useRouteParams';

const paramsSchema = z.object({ id: z.string().catch('') });

export default function LedgerRoute() {
  const { id } = useRouteParams(paramsSchema);
  // The key discards the previous party when a link changes `id`.
  return <LedgerScreen key={id} partyId={id} />;
}
