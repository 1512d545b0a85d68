import { act, screen, waitFor } from '@testing-library/react-native';

import { getPayment } from '@/api/generated/sdk.gen';
import { am } from '@/i18n/am';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/types/navigation';

import { createPendingPayment } from '../support/dues';
import { createOpenGroup } from '../support/groups';
import { createMember, createReviewer, type Member } from '../support/members';
import { createWonPayout } from '../support/payouts';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { openTab } from '../support/screens';

/** The type makes a new screen a compile error here until the test visits it. */
type StackRoutes = Omit<RootStackParamList, 'Welcome' | 'Code' | 'Profile' | 'Tabs'>;

const ENGLISH_WORD = /\b[A-Za-z][a-z]{2,}\b/g;
/** Names that the Amharic screens also write in Latin letters, and the sessions' device names. */
const LATIN_NAMES = ['English', 'Test', 'Other', 'phone'];

const server = setUpDevServer();

/** Gives `member` content for every screen, with Amharic names. */
async function createRoutes(member: Member): Promise<StackRoutes> {
  const payout = await createWonPayout(server, member, { name: 'የመርካቶ ነጋዴዎች' });
  const payment = await createPendingPayment(member, { amount: 50_000 });
  await server.confirmPayment(payment.providerRef);
  const { data } = await getPayment({ client: member.client, path: { id: payment.id } });
  const members = [await createMember(server, 'ዳዊት')];
  const group = await createOpenGroup(server, { organizer: member, members, name: 'የቢሮ እቁብ' });
  return {
    DeleteAccount: undefined,
    Draw: { roundId: payout.roundId! },
    Export: undefined,
    GroupDetail: { groupId: group.id },
    GroupForm: { groupId: group.id },
    HowItWorks: undefined,
    Invite: { groupId: group.id },
    JoinByCode: { code: group.joinCode! },
    ManageMembers: { groupId: group.id },
    Notifications: undefined,
    PaymentResult: { paymentId: payment.id },
    Payout: { payoutId: payout.id },
    PayoutAccount: undefined,
    Receipt: { receiptId: data.receiptId! },
    ReviewAuditLog: undefined,
    ReviewQueue: undefined,
    Sessions: undefined,
    Statement: undefined,
  };
}

/** Waits until the visible screen has loaded, and returns its English text and labels. */
async function listEnglishWords(): Promise<string[]> {
  await waitFor(() => expect(screen.queryAllByLabelText(am.common.loading)).toHaveLength(0));
  const texts = screen.getAllByText(/./).flatMap(({ children }) => children);
  const labels = screen
    .getAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  const text = [...texts, ...labels].filter((part) => typeof part === 'string').join(' ');
  return (text.match(ENGLISH_WORD) ?? []).filter((word) => !LATIN_NAMES.includes(word));
}

it('acceptance check 10: shows every screen in Amharic without a restart', async () => {
  const member = await createReviewer(server, 'ሰላም ተስፋዬ');
  const routes = await createRoutes(member);
  await renderApp(server, { member });
  await openTab('Settings');

  await openTab('አማርኛ');

  const englishWords: string[] = [];
  for (const [name, label] of Object.entries(am.common.tabs)) {
    await openTab(label);
    englishWords.push(...(await listEnglishWords()).map((word) => `${name}: ${word}`));
  }
  for (const [name, params] of Object.entries(routes)) {
    act(() => navigationRef.dispatch({ type: 'PUSH', payload: { name, params } }));
    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    englishWords.push(...(await listEnglishWords()).map((word) => `${name}: ${word}`));
    act(() => navigationRef.goBack());
  }
  expect(englishWords).toEqual([]);
});
