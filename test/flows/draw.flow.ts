import type { WebSocketRoute } from '@playwright/test';

import { createStartedGroup } from '../support/groups';
import { createMember } from '../support/members';
import { expect, openPreview, test } from '../support/preview';
import { fetchOutcome, fetchRound, setClockBeforeDraw } from '../support/rounds';

test('two members see the same result, one after a dropped connection', async ({
  browser,
  page,
  server,
  openApp,
}) => {
  const organizer = await createMember(server, 'Dawit Alemu');
  const member = await createMember(server, 'Selam Tesfaye');
  const group = await createStartedGroup(server, { organizer, members: [member] });
  const scheduledRound = await fetchRound(member, group.id, 1);
  await setClockBeforeDraw(server, scheduledRound, 600);
  const path = `/draws/${scheduledRound.id}`;

  const secondPage = await (await browser.newContext()).newPage();
  let isSocketBlocked = false;
  const sockets: WebSocketRoute[] = [];
  await secondPage.routeWebSocket(`${server.baseUrl.replace('http', 'ws')}/ws`, (socket) => {
    if (isSocketBlocked) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await openApp({ member: organizer, path });
  await openPreview(secondPage, server, { member, path });
  await expect(page.getByText('Draw in')).toBeVisible();
  await expect(secondPage.getByText('Draw in')).toBeVisible();
  await expect.poll(() => sockets.length).toBe(1);

  isSocketBlocked = true;
  await sockets[0]?.close();
  await server.setClock(scheduledRound.drawAt);
  const { round, share } = await fetchOutcome([organizer, member], scheduledRound);
  await expect(page.getByText(`Share ${share.index} wins`)).toBeVisible();
  await expect(secondPage.getByText('Draw in')).toBeVisible();
  isSocketBlocked = false;

  for (const memberPage of [page, secondPage]) {
    await expect(memberPage.getByText(`Share ${share.index} wins`)).toBeVisible();
    await expect(memberPage.getByText(round.seed ?? '')).toBeVisible();
    await expect(memberPage.getByText(/^Matches the seal saved on/)).toBeVisible();
  }
  expect(sockets).toHaveLength(2);
});
