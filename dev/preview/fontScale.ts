/** Emulates the system font scale, which react-native-web fixes at 1. */
import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Text and TextInput drop their scaling props before the DOM, so they are read from React's tree. */
function getMaximumScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleElement(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaximumScale(element));
  element.dataset.fontScale = String(scale);
  if (element.matches('input, textarea')) {
    const { fontSize } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = 'normal';
  } else {
    element.style.zoom = String(scale);
  }
}

export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  function overrideDimensions() {
    Dimensions.get('window').fontScale = fontScale;
  }
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);

  new MutationObserver(() => {
    // react-native-web sets dir="auto" on each outermost Text and each TextInput.
    document
      .querySelectorAll<HTMLElement>('[dir="auto"]:not([data-font-scale])')
      .forEach(element => scaleElement(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}
