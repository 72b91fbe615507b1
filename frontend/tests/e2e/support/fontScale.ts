import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
};

/**
 * Imitates a phone's font size setting, which scales text and line heights and no other length.
 * react-native-web drops the props that limit scaling, so they are read from React's tree.
 */
export async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate((requestedScale) => {
    function getMaxScale(element: Element) {
      const [, ownFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
      for (let fiber: Fiber | null = ownFiber; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const texts = Array.from(document.querySelectorAll<HTMLElement>('body :not(svg *)'))
      .filter(
        (element) =>
          element.matches('input, textarea') || Array.from(element.childNodes).some((node) => node instanceof Text),
      )
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: Math.min(requestedScale, getMaxScale(element)) };
      });
    for (const { element, fontSize, lineHeight, scale } of texts) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
