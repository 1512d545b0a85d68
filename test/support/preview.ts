import { type Page, test as baseTest } from '@playwright/test';

import { LANGUAGE_KEY, TOKENS_KEY, USER_ID_KEY } from '@/platform/storageKeys';

import { DevServer } from './DevServer';
import { createSession } from './members';

interface PreviewOptions {
  member?: { phone: string };
  path?: string;
}

interface PreviewFixtures {
  /** Set with `test.use({ hasDemoData: true })`. */
  hasDemoData: boolean;
  /** A server for this test alone. */
  server: DevServer;
  /** Opens the browser preview at `path`, signed in as `member` if one is given. */
  openApp(options?: PreviewOptions): Promise<void>;
}

export { expect } from '@playwright/test';

/** What the `openApp` fixture does, for a second member's page. */
export async function openPreview(
  page: Page,
  server: DevServer,
  { member, path = '/' }: PreviewOptions = {},
): Promise<void> {
  const items: Record<string, string> = {
    apiBaseUrl: server.baseUrl,
    [`storage:${LANGUAGE_KEY}`]: 'en',
  };
  if (member) {
    const { user, accessToken, refreshToken } = await createSession(server, member.phone);
    items[`storage:${USER_ID_KEY}`] = user.id;
    items[`secure:${TOKENS_KEY}`] = JSON.stringify({ accessToken, refreshToken });
  }
  // An empty page with the preview's origin gives access to its storage before the app loads.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate((entries) => {
    localStorage.clear();
    Object.assign(localStorage, entries);
  }, items);
  await page.goto(path);
}

export const test = baseTest.extend<PreviewFixtures>({
  hasDemoData: [false, { option: true }],

  async server({ hasDemoData }, provide) {
    const server = new DevServer({ hasDemoData });
    await server.start();
    await provide(server);
    await server.dispose();
  },

  async openApp({ page, server }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await provide((options) => openPreview(page, server, options));

    baseTest.expect(pageErrors).toEqual([]);
  },
});
