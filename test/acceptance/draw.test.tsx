import { act, screen, waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { AccessibilityInfo } from 'react-native';

import * as sdk from '@/api/generated/sdk.gen';
import type { RoundDetail } from '@/api/generated/types.gen';
import * as socketEvents from '@/hooks/rounds/applySocketEvent';
import { loadCommitments } from '@/platform/drawCommitments';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createStartedGroup } from '../support/groups';
import { setLaunchLink } from '../support/links';
import { createMember, type Member } from '../support/members';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { fetchOutcome, fetchRound, setClockBeforeDraw } from '../support/rounds';
import { findTabBar, openTab, pressButton } from '../support/screens';

const WARNING = 'This draw does not check out';

const server = setUpDevServer();

afterEach(() => jest.restoreAllMocks());

interface DrawSetup {
  members: [Member, Member, Member];
  round: RoundDetail;
}

/** Starts a group of three 500-birr shares, and sets the clock ten minutes before round `number`. */
async function createDraw(number = 1): Promise<DrawSetup> {
  const organizer = await createMember(server, 'Selam Tesfaye');
  const others = [
    await createMember(server, 'Marta Haile'),
    await createMember(server, 'Abel Kebede'),
  ] as const;
  const group = await createStartedGroup(server, { organizer, members: [...others] });
  const round = await fetchRound(organizer, group.id, number);
  await setClockBeforeDraw(server, round, 600);
  return { members: [organizer, ...others], round };
}

function openLink(member: Member, path: string): Promise<FakeDevice> {
  setLaunchLink(path);
  return renderApp(server, { member });
}

async function openCountdown({ members, round }: DrawSetup): Promise<FakeDevice> {
  const device = await openLink(members[0], `draws/${round.id}`);
  await screen.findByText('Draw in');
  return device;
}

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Alters what the real server answers to `GET /rounds/{id}`. */
function tamperWithRound(getChanges: (round: RoundDetail) => Partial<RoundDetail>): void {
  const { getRound } = sdk;
  jest.spyOn(sdk, 'getRound').mockImplementation((async (
    options: Parameters<typeof getRound>[0],
  ) => {
    const { data } = await getRound({ ...options, throwOnError: true });
    return { data: { ...data, ...getChanges(data) } };
  }) as typeof getRound);
}

it('acceptance check 8: the winner appears at drawAt, and the seed and the formula confirm it', async () => {
  const setup = await createDraw();
  await openCountdown(setup);

  await server.setClock(setup.round.drawAt);

  await screen.findByText('Checked on your phone');
  const seed = String(screen.getByText(/^[A-Za-z0-9]{32}$/).props.children);
  expect(computeSha256(seed)).toBe(setup.round.seedHash);
  const winnerIndex = (BigInt(`0x${computeSha256(seed + setup.round.id)}`) % 3n) + 1n;
  expect(screen.getByText(`Share ${winnerIndex} wins`)).toBeOnTheScreen();
  expect(screen.getByText(`The seed picks share ${winnerIndex}`)).toBeOnTheScreen();
  expect(screen.getByText(/^Matches the seal saved on/)).toBeOnTheScreen();
});

it('shows the result from the socket without waiting for a request', async () => {
  const setup = await createDraw();
  const applyEvent = jest.spyOn(socketEvents, 'applySocketEvent');
  await openCountdown(setup);
  await waitFor(() =>
    expect(applyEvent.mock.calls.map(([, { type }]) => type)).toContain('joined'),
  );
  jest.spyOn(sdk, 'getRound').mockReturnValue(new Promise<never>(() => {}));

  await server.setClock(setup.round.drawAt);

  expect(await screen.findByText('Checked on your phone')).toBeOnTheScreen();
});

it('announces a live result to screen readers and with a haptic', async () => {
  const setup = await createDraw();
  const device = await openCountdown(setup);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await server.setClock(setup.round.drawAt);

  await waitFor(() => expect(device.haptics.notifySuccess).toHaveBeenCalledTimes(1));
  const { share } = await fetchOutcome(setup.members, setup.round);
  const expectedText = `${share.displayName} won 1,500 birr with share ${share.index}`;
  expect(announce).toHaveBeenLastCalledWith(expect.stringContaining(expectedText));
});

it('shows a draw that was missed offline once the connection returns', async () => {
  const setup = await createDraw();
  const device = await openCountdown(setup);
  act(() => device.setConnected(false));
  await screen.findByText(/^You need a connection to watch/);

  await server.setClock(setup.round.drawAt);
  act(() => device.setConnected(true));

  expect(await screen.findByText(/^Matches the seal saved on/)).toBeOnTheScreen();
});

it('shows the winner the pot, the deductions and the net amount', async () => {
  const { members, round } = await createDraw(2);
  await server.setClock(round.drawAt);
  const { winner } = await fetchOutcome(members, round);

  await openLink(winner, `draws/${round.id}`);

  expect(await screen.findByText('You won!')).toBeOnTheScreen();
  expect(screen.getByText(/^.500 birr$/)).toBeOnTheScreen();
  expect(screen.getByText('1,000 birr')).toBeOnTheScreen();
});

it('does not claim a saved seal for a round that the phone first saw after its draw', async () => {
  const { members, round } = await createDraw();
  await server.setClock(round.drawAt);

  await openLink(members[0], `draws/${round.id}`);

  expect(await screen.findByText(/first saw the seal after the draw/)).toBeOnTheScreen();
  expect(screen.queryByText(/seal saved on/i)).toBeNull();
});

it('shares the result with the values that reproduce it', async () => {
  const setup = await createDraw();
  await server.setClock(setup.round.drawAt);
  const { round, share } = await fetchOutcome(setup.members, setup.round);
  const device = await openLink(setup.members[0], `draws/${round.id}`);

  await pressButton('Share the result');

  expect(device.share.shareText).toHaveBeenCalledWith(
    [
      `Merkato Traders, round 1: ${share.displayName} won 1,500 birr with share ${share.index}.`,
      '',
      `Seal: ${round.seedHash}`,
      `Revealed seed: ${round.seed}`,
      `Round ID: ${round.id}`,
      'Shares in the draw: 1, 2, 3',
    ].join('\n'),
  );
});

it.each<[string, (round: RoundDetail) => Partial<RoundDetail>, RegExp]>([
  ['seed', () => ({ seed: 'x'.repeat(32) }), /seed does not match the seal/],
  ['seed hash', () => ({ seedHash: '0'.repeat(64) }), /seal is not the one that this phone saved/],
  [
    'winner',
    ({ shares, winnerShareId }) => ({
      winnerShareId: shares.find(({ id }) => id !== winnerShareId)?.id,
    }),
    /not the announced winner/,
  ],
])('warns about a tampered %s', async (_, getChanges, expectedReason) => {
  const setup = await createDraw();
  const device = await openCountdown(setup);
  act(() => device.setConnected(false));
  await server.setClock(setup.round.drawAt);

  tamperWithRound(getChanges);
  act(() => device.setConnected(true));

  await screen.findByRole('button', { name: 'Share this warning' });
  expect(screen.getByText(WARNING)).toBeOnTheScreen();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.queryByText('Checked on your phone')).toBeNull();
});

it('does not congratulate the winner of a draw that fails verification', async () => {
  const { members, round } = await createDraw();
  await server.setClock(round.drawAt);
  const { winner } = await fetchOutcome(members, round);
  tamperWithRound(() => ({ seed: 'x'.repeat(32) }));

  await openLink(winner, `draws/${round.id}`);

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  expect(screen.queryByText(/You won!|Congratulations/)).toBeNull();
});

it('saves the seals of a group that the member has not opened', async () => {
  const { members, round } = await createDraw();

  const device = await renderApp(server, { member: members[0] });

  await waitFor(async () => {
    const commitments = await loadCommitments(device.storage, round.groupId);
    expect(commitments?.rounds[0]?.seedHash).toBe(round.seedHash);
  });
});

it('keeps the saved seals after sign-out', async () => {
  const setup = await createDraw();
  const device = await openCountdown(setup);
  await pressButton('Back');
  await findTabBar();

  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  await screen.findByLabelText('Phone number');
  expect(await loadCommitments(device.storage, setup.round.groupId)).not.toBeNull();
});

describe('the timeline', () => {
  async function openTimeline({ members, round }: DrawSetup): Promise<void> {
    await openLink(members[0], `groups/${round.groupId}`);
    await openTab('Timeline');
    await screen.findByText('Next draw');
  }

  it('marks a round as checked when it is drawn', async () => {
    const setup = await createDraw();
    await openTimeline(setup);

    await server.setClock(setup.round.drawAt);

    expect(await screen.findByText('Checked')).toBeOnTheScreen();
    expect(await screen.findByText('Round 2 draw')).toBeOnTheScreen();
  });

  it("counts another member's payment as it is confirmed", async () => {
    const setup = await createDraw();
    await openTimeline(setup);

    const { data: payment } = await sdk.createPayment({
      client: setup.members[1].client,
      body: { isDueNow: true },
      headers: { 'Idempotency-Key': setup.round.id },
    });
    await server.confirmPayment(payment.providerRef ?? '');

    const expectedText = '500 of 1,500 birr collected · 1 of 3 shares paid';
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens a past round, with who has paid it', async () => {
    await openTimeline(await createDraw(2));

    await pressButton(/Checked/);

    expect(await screen.findByText('3 shares in this draw')).toBeOnTheScreen();
    expect(screen.getAllByText('Unpaid')).toHaveLength(3);
  });
});
