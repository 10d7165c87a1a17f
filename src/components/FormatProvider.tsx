import { createContext, use, type PropsWithChildren } from 'react';

import type { MoneyFormat } from '@/domain/numberFormat';

const FormatContext = createContext<MoneyFormat | null>(null);

export function FormatProvider({ locale, currency, children }: PropsWithChildren<MoneyFormat>) {
  return <FormatContext value={{ locale, currency }}>{children}</FormatContext>;
}

export function useMoneyFormat(): MoneyFormat {
  const format = use(FormatContext);
  // A default value would show amounts in the wrong currency.
  if (!format) throw new Error('useMoneyFormat requires a FormatProvider ancestor.');
  return format;
}
