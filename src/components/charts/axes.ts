const STEP_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8];
const LABEL_CHARACTER_WIDTH = 7.2;
/** Digits are wider than the average character, and an axis label that exceeds its estimate is cut off. */
const AXIS_LABEL_MARGIN = 3;
const MIN_LABEL_SPACING = 10;

export const AXIS_LABEL_OFFSET = 8;
export const X_AXIS_HEIGHT = 24;

export interface PositionedLabel {
  text: string;
  x: number;
}

/**
 * Return exactly `intervalCount + 1` evenly spaced round ticks that cover `values`.
 * d3 treats a tick count as a hint, but two axes that share grid lines need equal counts.
 */
export function computeTicks(values: number[], intervalCount: number): number[] {
  const min = values.reduce((result, value) => Math.min(result, value), values[0] ?? 0);
  const max = values.reduce((result, value) => Math.max(result, value), min);
  const minStep = Math.max(max > min ? (max - min) / intervalCount : 1, 0.01);

  for (let magnitude = 10 ** Math.floor(Math.log10(minStep)); ; magnitude *= 10) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = multiplier * magnitude;
      const firstIndex = Math.floor(min / step);
      if (step >= minStep && (firstIndex + intervalCount) * step >= max) {
        return Array.from({ length: intervalCount + 1 }, (_, index) =>
          Number(((firstIndex + index) * step).toPrecision(12)),
        );
      }
    }
  }
}

/** An axis that does not start at zero gets one more interval, so that the data still fills it. */
export function getIntervalCount(...valueLists: number[][]): number {
  const startsAtZero = (values: number[]) => values.includes(0) && values.every((value) => value >= 0);
  return valueLists.every(startsAtZero) ? 2 : 3;
}

/** SVG text cannot be measured before it is drawn; tabular digits make this estimate close. */
export function estimateLabelWidth(text: string): number {
  return text.length * LABEL_CHARACTER_WIDTH;
}

export function getAxisWidth(labels: string[]): number {
  return Math.max(0, ...labels.map(estimateLabelWidth)) + AXIS_LABEL_MARGIN + AXIS_LABEL_OFFSET;
}

/** Center each label on its `x` within the bounds, and drop those that would touch. The last is kept. */
export function layoutLabels(labels: PositionedLabel[], left: number, right: number): PositionedLabel[] {
  const clampedLabels = labels.map(({ text, x }) => {
    const halfWidth = estimateLabelWidth(text) / 2;
    return { text, x: Math.min(Math.max(x, left + halfWidth), right - halfWidth) };
  });
  const [lastLabel] = clampedLabels.splice(-1);
  const visibleLabels = lastLabel ? [lastLabel] : [];
  for (const label of clampedLabels) {
    if (!visibleLabels.some((other) => areColliding(label, other))) visibleLabels.push(label);
  }
  return visibleLabels.sort((first, second) => first.x - second.x);
}

function areColliding(first: PositionedLabel, second: PositionedLabel): boolean {
  const minDistance = (estimateLabelWidth(first.text) + estimateLabelWidth(second.text)) / 2 + MIN_LABEL_SPACING;
  return first.text === second.text || Math.abs(first.x - second.x) < minDistance;
}
