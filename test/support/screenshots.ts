import type { Browser, Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/devServerProcess';
import { test as previewTest } from './preview';
import { setTextScale } from './textScale';

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const LARGE_TEXT_SCALE = 1.3;

interface Variant {
  name: string;
  language: string;
  phone: typeof LARGE_PHONE;
  isDark?: boolean;
  textScale?: number;
}

const DEFAULT_VARIANT: Variant = { name: 'en-390', language: 'en', phone: LARGE_PHONE };
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { name: 'am-390', language: 'am', phone: LARGE_PHONE },
  { name: 'en-390-dark', language: 'en', phone: LARGE_PHONE, isDark: true },
  { name: 'en-320', language: 'en', phone: SMALL_PHONE },
  { name: 'en-320-large', language: 'en', phone: SMALL_PHONE, textScale: LARGE_TEXT_SCALE },
  { name: 'am-320', language: 'am', phone: SMALL_PHONE },
  { name: 'am-320-large', language: 'am', phone: SMALL_PHONE, textScale: LARGE_TEXT_SCALE },
];

const VARIANT_FILTER = new RegExp(process.env.VARIANTS ?? '');
const LAYOUT_DELAY_MS = 400;

interface CaptureOptions {
  /** Scrolls every list to its end first. */
  isScrolledToEnd?: boolean;
}

interface ScreenshotFixtures {
  /** Captures the current screen in every variant, then returns to English at 390 points. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

/** Gives every caller the same list for a query, so that `setColorScheme` can reach its listeners. */
function shareMediaQueryLists(): void {
  const matchMedia = window.matchMedia.bind(window);
  const lists: Record<string, MediaQueryList> = {};
  window.matchMedia = (query) => (lists[query] ??= matchMedia(query));
}

async function setColorScheme(page: Page, isDark: boolean): Promise<void> {
  await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
  // Chromium drops its own change event when a render reads `matches` before the next frame.
  await page.evaluate((matches) => {
    const event = new MediaQueryListEvent('change', { matches });
    window.matchMedia('(prefers-color-scheme: dark)').dispatchEvent(event);
  }, isDark);
}

async function scrollListsToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function saveContactSheet(browser: Browser, images: Buffer[], file: string): Promise<void> {
  const sheet = await browser.newPage({ deviceScaleFactor: 1 });
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const style = 'display:inline-flex;align-items:start;gap:12px;padding:12px;background:#888';
  await sheet.setContent(`<main style="${style}">${tags.join('')}</main>`);
  await sheet.locator('main').screenshot({ path: file });
  await sheet.close();
}

export { expect } from './preview';

export const test = previewTest.extend<ScreenshotFixtures>({
  async capture({ browser, page }, provide, { file }) {
    const feature = path.basename(file, '.scenario.ts');
    const outputDirectory = path.join(PROJECT_DIRECTORY, 'screenshots', feature);
    const devTools = await page.context().newCDPSession(page);

    async function applyVariant(variant: Variant): Promise<void> {
      const { language, phone, isDark = false, textScale } = variant;
      await setTextScale(page, 1);
      await page.setViewportSize({ width: phone.width, height: phone.height });
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
      await setColorScheme(page, isDark);
      await page.evaluate((code) => window.zur?.changeLanguage(code), language);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (textScale) {
        await setTextScale(page, textScale);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
      }
    }

    await page.addInitScript(shareMediaQueryLists);
    await applyVariant(DEFAULT_VARIANT);
    await provide(async (name, { isScrolledToEnd = false } = {}) => {
      const images: Buffer[] = [];
      for (const variant of VARIANTS.filter((entry) => VARIANT_FILTER.test(entry.name))) {
        await applyVariant(variant);
        if (isScrolledToEnd) {
          await scrollListsToEnd(page);
        }
        const imagePath = path.join(outputDirectory, variant.name, `${name}.png`);
        images.push(await page.screenshot({ path: imagePath }));
      }
      await applyVariant(DEFAULT_VARIANT);
      await saveContactSheet(browser, images, path.join(outputDirectory, `${name}.png`));
    });
  },
});
