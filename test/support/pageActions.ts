import type { Page } from '@playwright/test';

/** Clicks the last button of that name, which is the sheet's when one covers the screen. */
export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}
