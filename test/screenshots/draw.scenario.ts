import type { Page } from '@playwright/test';

import type { NewGroup, RoundDetail } from '@/api/generated/types.gen';

import type { DevServer } from '../support/DevServer';
import { createStartedGroup } from '../support/groups';
import { createMember, type Member } from '../support/members';
import { fetchOutcome, fetchRound, setClockBeforeDraw } from '../support/rounds';
import { expect, test } from '../support/screenshots';

const NAMES = ['Marta Haile', 'Abel Kebede', 'ቤተልሔም አሰፋ', 'Yonas Tadesse', 'ሐና ግርማ'];
const LONG_NAME = 'Woizero Tsehaynesh Gebremedhin Woldegiorgis Hailemariam Abay';

interface DrawSetup {
  members: [Member, ...Member[]];
  round: RoundDetail;
}

/** Starts a daily group whose organizer comes first in `members`, and nears round `number`. */
async function createDraw(
  server: DevServer,
  number: number,
  names: string[],
  terms: Partial<NewGroup> = {},
): Promise<DrawSetup> {
  const organizer = await createMember(server, LONG_NAME);
  const members: Member[] = [];
  for (const name of names) members.push(await createMember(server, name));
  const group = await createStartedGroup(server, { organizer, members, cycle: 'daily', ...terms });
  await setClockBeforeDraw(server, await fetchRound(organizer, group.id, number), 240);
  return { members: [organizer, ...members], round: await fetchRound(organizer, group.id, number) };
}

async function waitForResult(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Share (the result|this warning)/ }).waitFor();
}

test('live draw', async ({ page, server, openApp, capture }) => {
  const { members, round } = await createDraw(server, 5, [...NAMES, ...NAMES.slice(1)]);
  await openApp({ member: members[1], path: `/draws/${round.id}` });
  await page.getByText('Draw in').waitFor();
  await capture('countdown');
  await page.getByRole('button', { name: /^Seal saved on/ }).click();
  await capture('check-before-draw');
  await page.getByRole('button', { name: 'Close' }).click();

  await server.setClock(round.drawAt);
  await waitForResult(page);
  await capture('result');
  await page.getByRole('button', { name: 'How to check it yourself' }).click();
  await capture('check', { isScrolledToEnd: true });
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('shares', { isScrolledToEnd: true });
});

test('own win with a deduction', async ({ page, server, openApp, capture }) => {
  const { members, round } = await createDraw(server, 2, NAMES.slice(0, 1));
  await server.setClock(round.drawAt);
  const { winner } = await fetchOutcome(members, round);
  await openApp({ member: winner, path: `/draws/${round.id}` });
  await waitForResult(page);
  await capture('own-win');
  await page.getByText('Congratulations').evaluate((heading) => heading.scrollIntoView());
  await capture('own-win-payout');
});

for (const shareCount of [30, 50, 100]) {
  test(`ring of ${shareCount} shares`, async ({ page, server, openApp, capture }) => {
    const { members, round } = await createDraw(server, 9, NAMES.slice(0, 3), {
      name: LONG_NAME,
      organizerShareCount: shareCount - 3,
      shareAmount: 100_000_000,
    });
    await openApp({ member: members[2], path: `/draws/${round.id}` });
    await page.getByText('Draw in').waitFor();
    await capture(`countdown-${shareCount}`);
    await server.setClock(round.drawAt);
    await waitForResult(page);
    await capture(`result-${shareCount}`);
  });
}

test('mismatch', async ({ page, server, openApp, capture }) => {
  const { members, round } = await createDraw(server, 3, NAMES);
  await page.route(/\/rounds\?/, async (route) => {
    const response = await route.fetch();
    const list = await response.json();
    list.items[1].seed = 'x'.repeat(32);
    await route.fulfill({ response, json: list });
  });
  await server.setClock(round.drawAt);
  const { winner } = await fetchOutcome(members, round);
  await openApp({ member: winner, path: `/draws/${round.id}` });
  await waitForResult(page);
  await capture('mismatch');
  await page.goto(`/groups/${round.groupId}`);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await page.getByText('A draw does not check out').waitFor();
  await capture('timeline-mismatch');
});

test('loading, error and offline', async ({ context, page, server, openApp, capture }) => {
  const { members, round } = await createDraw(server, 1, NAMES);
  const roundUrl = `${server.baseUrl}/rounds/${round.id}`;
  await page.route(roundUrl, () => undefined);
  await openApp({ member: members[1], path: `/draws/${round.id}` });
  await page.getByRole('heading', { name: 'Draw' }).waitFor();
  await capture('loading');

  await page.goto(`/draws/${round.groupId}`);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await page.unroute(roundUrl);
  await page.goto(`/draws/${round.id}`);
  await page.getByText('Draw in').waitFor();
  await context.setOffline(true);
  await expect(page.getByText(/You need a connection to watch/)).toBeVisible();
  await capture('offline');
});

test('due, without a result yet', async ({ context, page, server, openApp, capture }) => {
  const { members, round } = await createDraw(server, 1, NAMES);
  await page.route(`${server.baseUrl}/rounds/${round.id}`, async (route) => {
    const response = await route.fetch();
    const drawAt = (await server.getTime()).toISOString();
    await route.fulfill({ response, json: { ...(await response.json()), drawAt } });
  });
  await openApp({ member: members[1], path: `/draws/${round.id}` });
  await page.getByText('Drawing…').waitFor();
  await capture('drawing');
  await context.setOffline(true);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByText('Waiting for a connection').waitFor();
  await capture('drawing-offline');
});

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('timeline', async ({ page, openApp, capture }) => {
    await openApp({ member: { phone: '+251911000001' } });
    await page.getByRole('tab', { name: 'Groups' }).click();
    await page
      .getByRole('button', { name: /Merkato Traders/ })
      .last()
      .click();
    await page.getByRole('tab', { name: 'Timeline' }).click();
    await page.getByText('Checked').first().waitFor();
    await capture('timeline');
    await page.getByRole('button', { name: /Round 5 draw/ }).click();
    await page.getByText('Draw in').waitFor();
    await capture('next-draw');
  });
});
