import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
};
const ANIMATION_SETTLE_MS = 450;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

type Variant = Exclude<keyof typeof VIEWPORTS, 'phone'> | 'large-text';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

async function saveScreenshot(page: Page, name: string, variant: string) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
}

/** Imitates the phone's text size setting, which react-native-web lacks. */
function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((requestedScale) => {
    // react-native-web does not forward maxFontSizeMultiplier to the DOM, so it is read from the React tree.
    function getMaxScale(fiber: Fiber | null): number {
      if (!fiber) return Infinity;
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? getMaxScale(fiber.return);
    }

    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] > span')];
    for (const element of elements.filter((candidate) => getComputedStyle(candidate).fontFamily.includes('Inter'))) {
      if (element.dataset.unscaledStyle !== undefined) element.style.cssText = element.dataset.unscaledStyle;
      delete element.dataset.unscaledStyle;
      if (requestedScale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))![1] as Fiber;
      const scale = Math.min(requestedScale, getMaxScale(fiber));
      element.dataset.unscaledStyle = element.style.cssText;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}

async function expectNoAccessibilityViolations(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  const descriptions = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(descriptions, `axe violations on ${name}`).toEqual([]);
}

/** Saves `screenshots/<name>.<variant>.png` in light, dark and each given variant, and runs axe in both themes. */
export async function captureScreen(page: Page, name: string, variants: Variant[] = []) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, name, colorScheme);
    await expectNoAccessibilityViolations(page, `${name}.${colorScheme}`);
  }
  for (const variant of variants) {
    if (variant === 'large-text') await setFontScale(page, 2);
    else await page.setViewportSize(VIEWPORTS[variant]);
    await saveScreenshot(page, name, variant);
    await setFontScale(page, 1);
    await page.setViewportSize(VIEWPORTS.phone);
  }
}
