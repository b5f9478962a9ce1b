/** Clamps `value` to `min`..`max` and rounds it to a multiple of `step` from `min`, without floating-point noise. */
export function snapToStep(value: number, { min, max, step }: { min: number; max: number; step?: number }): number {
  const snappedValue = step === undefined ? value : Number((min + Math.round((value - min) / step) * step).toFixed(6));
  return Math.min(max, Math.max(min, snappedValue));
}
