import { formatQuantity } from './numberFormat';

/** Formats `byteCount` in the decimal units of the phone's storage settings: "14.2 MB". */
export function formatByteSize(byteCount: number, locale: string): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return `${formatQuantity(kilobytes, locale)} kB`;
  return `${formatQuantity((kilobytes / 1000).toFixed(1), locale)} MB`;
}
