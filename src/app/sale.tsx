import { z } from 'zod';

import { useRouteParams } from '@/components/navigation/useRouteParams';
import { SaleScreen } from '@/components/sale/SaleScreen';
import { dateSchema } from '@contract/fields';

const paramsSchema = z.object({
  id: z.string().catch(''),
  date: dateSchema.optional().catch(undefined),
});

export default function SaleRoute() {
  const { id, date } = useRouteParams(paramsSchema);
  // The key discards the previous sale when a link changes `id` on the open screen.
  return <SaleScreen key={id} id={id} date={date} />;
}
