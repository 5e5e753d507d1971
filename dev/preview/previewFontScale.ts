// The phone's text size setting, which react-native-web lacks. Open the preview with `?fontScale=2`.
import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] > span';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React owners. */
function getMaxFontScale(element: Element): number {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] as
    Fiber | null | undefined;
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    // All sizes are read before any is written, because nested text inherits its size.
    const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}

export function applyRequestedFontScale(): void {
  const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale'));
  if (fontScale > 0) {
    const reportFontScale = () => {
      Dimensions.get('window').fontScale = fontScale;
    };
    reportFontScale();
    Dimensions.addEventListener('change', reportFontScale);
    scaleTextElements(fontScale);
  }
}
