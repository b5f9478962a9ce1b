import { useFormatters } from '@/hooks/useFormatters';

/** Formats an axis tick with only the decimals that it has. */
export function useTickFormatter(): (value: number) => string {
  const { formatNumber } = useFormatters();
  return (value) => formatNumber(value, String(value).split('.')[1]?.length ?? 0);
}
