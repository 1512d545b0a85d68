import { isApiError } from '@/api/ApiError';
import { createApiClient } from '@/api/createApiClient';
import type { Client } from '@/api/generated/client';
import { requestCode, updateProfile, verifyCode } from '@/api/generated/sdk.gen';
import type { SignIn } from '@/api/generated/types.gen';

import { FakeStorage } from '../fakes/FakeStorage';
import type { DevServer } from './DevServer';

export interface Member {
  id: string;
  phone: string;
  displayName: string;
  /** An API client with its own session, separate from the app's. */
  client: Client;
}

let phoneCount = 0;

/** Returns a number that no account in this test file has. */
export function createPhone(): string {
  phoneCount += 1;
  return `+25197${String(phoneCount).padStart(7, '0')}`;
}

/** Signs `phone` in through the API, first moving the clock past a resend limit if one applies. */
export async function createSession(
  server: DevServer,
  phone: string,
  device = 'Test phone',
): Promise<SignIn & { client: Client }> {
  const { client, tokens } = createApiClient({
    baseUrl: server.baseUrl,
    secureStorage: new FakeStorage(),
    onSessionExpired: () => {},
    onReachabilityChange: () => {},
  });
  await requestCode({ client, body: { phone } }).catch(async (error: unknown) => {
    if (!isApiError(error) || error.status !== 429) {
      throw error;
    }
    await server.advanceClock({ seconds: Number(error.parameters.retryAfterSeconds) + 1 });
    await requestCode({ client, body: { phone } });
  });
  const code = await server.getLastCode(phone);
  const { data } = await verifyCode({ client, body: { phone, code, device } });
  await tokens.setTokens(data);
  return { ...data, client };
}

/** Signs in an existing account, such as one from the demo data. */
export async function signInAs(server: DevServer, phone: string): Promise<Member> {
  const { client, user } = await createSession(server, phone, 'Other phone');
  return { id: user.id, phone, displayName: user.displayName, client };
}

export async function createMember(
  server: DevServer,
  displayName = 'Selam Tesfaye',
): Promise<Member> {
  const member = await signInAs(server, createPhone());
  await updateProfile({ client: member.client, body: { displayName } });
  return { ...member, displayName };
}

export async function createReviewer(
  server: DevServer,
  displayName = 'Hirut Bekele',
): Promise<Member> {
  const reviewer = await createMember(server, displayName);
  await server.grantReviewerRole(reviewer.phone);
  return reviewer;
}
