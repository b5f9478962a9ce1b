import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

declare global {
  /** Emulates the system's text size, which React Native for Web ignores. Affects the text that is mounted now. */
  var emulateFontScale: (fontScale: number) => void;
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const SCALED_PROPERTIES = ['fontSize', 'lineHeight'] as const;

const originalStyles = new Map<HTMLElement, Pick<CSSStyleDeclaration, (typeof SCALED_PROPERTIES)[number]>>();
let currentFontScale = 1;

/** The scaling props do not reach the DOM, so they are read from the nearest React component that sets one. */
function getMaxFontScale(element: HTMLElement): number {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (let fiber: Fiber | null = hostFiber; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  originalStyles.forEach((style, element) => Object.assign(element.style, style));
  originalStyles.clear();
  if (fontScale === 1) return;

  // Every size is read before any is written, because nested text inherits its parent's.
  const measurements = Array.from(document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')).map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, sizes: { fontSize, lineHeight } };
    },
  );
  for (const { element, sizes } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    originalStyles.set(element, { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight });
    for (const property of SCALED_PROPERTIES.filter((name) => sizes[name].endsWith('px'))) {
      element.style[property] = `${parseFloat(sizes[property]) * scale}px`;
    }
  }
}

Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => {
  window.fontScale = currentFontScale;
});

globalThis.emulateFontScale = (fontScale) => {
  currentFontScale = fontScale;
  scaleTextElements(fontScale);
};
