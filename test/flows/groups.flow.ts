import type { Page } from '@playwright/test';

import { createMember } from '../support/members';
import { expect, test } from '../support/preview';

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

test('an organizer and two members take a group from creation to its start', async ({
  page,
  server,
  openApp,
}) => {
  const organizer = await createMember(server, 'Almaz Bekele');
  const linkMember = await createMember(server, 'Dawit Alemu');
  const codeMember = await createMember(server, 'Hana Girma');
  const groupsTab = page.getByRole('tab', { name: 'Groups', exact: true });

  const link = await test.step('the organizer creates the group and shares it', async () => {
    await openApp({ member: organizer });
    await groupsTab.click();
    await pressButton(page, 'Create a group');
    await page.getByLabel('Group name').fill('Bole Neighbours');
    await pressButton(page, 'Next');
    await page.getByLabel('Amount per share').fill('1,000');
    await page.getByLabel('Total shares').fill('4');
    await pressButton(page, 'Next');
    await expect(page.getByText('4,000 birr')).toBeVisible();
    await expect(page.getByText('Last round')).toBeVisible();
    await pressButton(page, 'Next');
    await pressButton(page, 'Create the group');
    await pressButton(page, 'Share the link');
    const [message = ''] = await page.evaluate(() => window.zur.sharedTexts);
    return message.slice(message.indexOf(server.baseUrl));
  });
  const joinCode = link.slice(-6);

  await test.step('one member follows the link and asks for two shares', async () => {
    await page.goto(link);
    const appLink = await page.getByRole('link', { name: /Open in Zur/ }).getAttribute('href');
    await openApp({ member: linkMember, path: appLink?.replace('zur:/', '') });
    await pressButton(page, 'See the group');
    await pressButton(page, 'Ask to join');
    await pressButton(page, 'Increase Shares');
    await page.getByRole('checkbox', { name: 'I accept these terms' }).click();
    await pressButton(page, 'Ask for 2 shares');
    await expect(page.getByText('Your request was sent to the organizer')).toBeVisible();
  });

  await test.step('another member types the code and asks for one', async () => {
    await openApp({ member: codeMember });
    await groupsTab.click();
    await page.getByRole('tab', { name: 'Discover' }).click();
    await pressButton(page, 'Join by code');
    await page.getByRole('textbox', { name: 'Join code' }).fill(joinCode.toLowerCase());
    await pressButton(page, 'See the group');
    await pressButton(page, 'Ask to join');
    await page.getByRole('checkbox', { name: 'I accept these terms' }).click();
    await pressButton(page, 'Ask for 1 share');
    await expect(page.getByText('Your request was sent to the organizer')).toBeVisible();
  });

  await test.step('the organizer approves both and starts', async () => {
    await openApp({ member: organizer });
    await groupsTab.click();
    await page.getByRole('button', { name: /Bole Neighbours/ }).click();
    await pressButton(page, 'Answer 2 requests');
    await expect(page.getByRole('button', { name: 'Start the group' })).toBeDisabled();
    await pressButton(page, 'Approve Dawit Alemu');
    await pressButton(page, 'Approve Hana Girma');
    await pressButton(page, 'Start the group');
    await pressButton(page, 'Start with 4 rounds');
    await expect(page.getByText('Weekly · Private · Active')).toBeVisible();
  });

  await test.step('the member sees the first due of both shares', async () => {
    await openApp({ member: linkMember });
    await groupsTab.click();
    await expect(
      page.getByRole('button', { name: /Bole Neighbours.*Next due 2,000 birr/ }),
    ).toBeVisible();
  });
  expect(await server.getAuditViolations()).toEqual([]);
});
