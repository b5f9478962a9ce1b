export function useTickFormatter(): (value: number) => string {
  return (value) => value.toLocaleString();
}
