import { createMember } from '../support/members';
import { clickButton } from '../support/pageActions';
import { expect, test } from '../support/preview';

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
    await clickButton(page, 'Create a group');
    await page.getByLabel('Group name').fill('Bole Neighbours');
    await clickButton(page, 'Next');
    await page.getByLabel('Amount per share').fill('1,000');
    await page.getByLabel('Total shares').fill('4');
    await clickButton(page, 'Next');
    await expect(page.getByText('4,000 birr')).toBeVisible();
    await expect(page.getByText('Last round')).toBeVisible();
    await clickButton(page, 'Next');
    await clickButton(page, 'Create the group');
    await clickButton(page, 'Share the link');
    const [message = ''] = await page.evaluate(() => window.zur.sharedTexts);
    return message.slice(message.indexOf(server.baseUrl));
  });
  const joinCode = link.slice(-6);

  await test.step('one member follows the link and asks for two shares', async () => {
    await page.goto(link);
    const appLink = await page.getByRole('link', { name: /Open in Zur/ }).getAttribute('href');
    await openApp({ member: linkMember, path: appLink?.replace('zur:/', '') });
    await clickButton(page, 'See the group');
    await clickButton(page, 'Ask to join');
    await clickButton(page, 'Increase Shares');
    await page.getByRole('checkbox', { name: 'I accept these terms' }).click();
    await clickButton(page, 'Ask for 2 shares');
    await expect(page.getByText('Your request was sent to the organizer')).toBeVisible();
  });

  await test.step('another member types the code and asks for one', async () => {
    await openApp({ member: codeMember });
    await groupsTab.click();
    await page.getByRole('tab', { name: 'Discover' }).click();
    await clickButton(page, 'Join by code');
    await page.getByRole('textbox', { name: 'Join code' }).fill(joinCode.toLowerCase());
    await clickButton(page, 'See the group');
    await clickButton(page, 'Ask to join');
    await page.getByRole('checkbox', { name: 'I accept these terms' }).click();
    await clickButton(page, 'Ask for 1 share');
    await expect(page.getByText('Your request was sent to the organizer')).toBeVisible();
  });

  await test.step('the organizer approves both and starts', async () => {
    await openApp({ member: organizer });
    await groupsTab.click();
    await page.getByRole('button', { name: /Bole Neighbours/ }).click();
    await clickButton(page, 'Answer 2 requests');
    await expect(page.getByRole('button', { name: 'Start the group' })).toBeDisabled();
    await clickButton(page, 'Approve Dawit Alemu');
    await clickButton(page, 'Approve Hana Girma');
    await clickButton(page, 'Start the group');
    await clickButton(page, 'Start with 4 rounds');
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
