import type { Page } from '@playwright/test';

type Hook = { next?: Hook | null; memoizedState?: { fontScale?: number }; queue?: { dispatch(state: object): void } };

type Fiber = {
  child: Fiber | null;
  sibling: Fiber | null;
  memoizedState: Hook | null;
  return: Fiber | null;
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
};

/** react-native-web's font scale is always 1, so this sets the state of each mounted useWindowDimensions. */
async function reportFontScale(page: Page, fontScale: number) {
  await page.evaluate(async (reportedScale) => {
    const root = document.getElementById('root') ?? {};
    const [, container] = Object.entries(root).find(([key]) => key.startsWith('__reactContainer$')) ?? [];
    const fibers = [(container as { stateNode: { current: Fiber } }).stateNode.current];
    for (const fiber of fibers) {
      for (let hook: Hook | null | undefined = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, fontScale: reportedScale });
      }
      fibers.push(...[fiber.child, fiber.sibling].filter((next) => next !== null));
    }
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
  }, fontScale);
}

/** react-native-web drops the props that limit scaling, so they are read from React's tree. */
async function scaleText(page: Page, fontScale: number) {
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

/** Imitates a phone's font size setting, which scales text and line heights and no other length. */
export async function applyFontScale(page: Page, fontScale: number) {
  await reportFontScale(page, fontScale);
  await scaleText(page, fontScale);
}
