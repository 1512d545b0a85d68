import { createConfirmedPayment } from '../support/dues';
import { createStartedGroup } from '../support/groups';
import { createMember, createReviewer } from '../support/members';
import { clickButton, clickTab, downloadPdfText } from '../support/pageActions';
import { expect, openPreview, test } from '../support/preview';
import { fetchRound, setClockBeforeDraw } from '../support/rounds';

const TRANSFER_REFERENCE = 'FT27010XK4P2';

test('a winner watches the draw, a reviewer sends the pot, and the winner gets the receipt', async ({
  browser,
  page,
  server,
  openApp,
}) => {
  // One member holds both shares, so that the result is certain.
  const winner = await createMember(server, 'Selam Tesfaye');
  const group = await createStartedGroup(server, {
    organizer: winner,
    members: [],
    organizerShareCount: 2,
    shareAmount: 50_000,
  });
  await createConfirmedPayment(server, winner, { amount: 100_000 });
  const round = await fetchRound(winner, group.id, 1);
  await setClockBeforeDraw(server, round, 600);

  await openApp({ member: winner, path: `/draws/${round.id}` });
  await expect(page.getByText('Draw in')).toBeVisible();
  await server.setClock(round.drawAt);
  await clickButton(page, 'See your payout');
  await expect(page.getByText('Waiting for a reviewer to send it')).toBeVisible();

  const reviewerPage = await (await browser.newContext()).newPage();
  await openPreview(reviewerPage, server, { member: await createReviewer(server) });
  await clickButton(reviewerPage, /Review queue/);
  await clickTab(reviewerPage, 'Money');
  await clickButton(reviewerPage, /Selam Tesfaye/);
  await clickButton(reviewerPage, 'Claim to send 1,000 birr');
  await reviewerPage.getByLabel('Transfer reference').fill(TRANSFER_REFERENCE);
  await clickButton(reviewerPage, 'Confirm 1,000 birr sent');
  await expect(reviewerPage.getByText('Confirmed. The member has their receipt.')).toBeVisible();

  await page.evaluate(() => window.zur.reopenAfterMinutes(0));
  await clickButton(page, 'See the receipt');
  const text = await downloadPdfText(page);
  for (const expectedText of ['Payout receipt', 'Selam Tesfaye', '1,000', TRANSFER_REFERENCE]) {
    expect(text).toContain(expectedText);
  }
  expect(await server.getAuditViolations()).toEqual([]);
});
