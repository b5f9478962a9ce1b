import { useFormatters } from '@/hooks/useFormatters';

/** Returns the translation options for a count: `count` picks the plural form, `formattedCount` is shown. */
export function useCountOptions(): (count: number) => { count: number; formattedCount: string } {
  const { formatNumber } = useFormatters();
  return (count) => ({ count, formattedCount: formatNumber(count) });
}
