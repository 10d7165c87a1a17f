import { z } from 'zod';

import { useRouteParams } from '@/components/navigation/useRouteParams';
import { ProductScreen } from '@/components/product/ProductScreen';

const paramsSchema = z.object({ id: z.string().catch('') });

export default function ProductRoute() {
  return <ProductScreen id={useRouteParams(paramsSchema).id} />;
}
