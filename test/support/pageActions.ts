import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Clicks the last button of that name, which is the sheet's when one covers the screen. */
export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Leaves the requests to `url` unanswered until the returned function fails them. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  let triggerFailure = (): void => {};
  const failure = new Promise<void>((resolve) => (triggerFailure = resolve));
  await page.route(url, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  return triggerFailure;
}

/** Answers every later request to `url` with a server error. */
export async function failRequests(page: Page, url: string): Promise<void> {
  (await holdRequests(page, url))();
}

export async function clickTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Clicks Download and returns the text of the PDF. */
export async function downloadPdfText(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download');
  return execFileSync('pdftotext', [await (await download).path(), '-']).toString();
}
