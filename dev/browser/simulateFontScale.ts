import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** Components between a DOM element and the Text or TextInput that renders it. */
const MAX_WRAPPER_COUNT = 4;

/** react-native-web drops the scaling props, so they are read from React's tree. */
function getMaxFontScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  let fiber: Fiber | null = fiberEntry?.[1];
  for (let depth = 0; fiber && depth <= MAX_WRAPPER_COUNT; depth++, fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales the preview's text as a phone's text size setting does. A browser has no such setting. */
export function simulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function scaleText(element: HTMLElement) {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  new MutationObserver(() =>
    document.querySelectorAll<HTMLElement>('[dir="auto"]').forEach(scaleText)
  ).observe(document.body, { childList: true, subtree: true });
}
