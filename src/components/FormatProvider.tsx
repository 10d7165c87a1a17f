import { createContext, use, useMemo, type PropsWithChildren } from 'react';

import type { MoneyFormat } from '@/domain/numberFormat';

const FormatContext = createContext<MoneyFormat | null>(null);

export function FormatProvider({ locale, currency, children }: PropsWithChildren<MoneyFormat>) {
  // This provider renders after every poll, and a new value would render every list row again.
  const format = useMemo(() => ({ locale, currency }), [locale, currency]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useMoneyFormat(): MoneyFormat {
  const format = use(FormatContext);
  // A default value would show amounts in the wrong currency.
  if (!format) throw new Error('useMoneyFormat requires a FormatProvider ancestor.');
  return format;
}
