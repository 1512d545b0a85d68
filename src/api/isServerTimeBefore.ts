import type { Client } from './generated/client';
import { getHealth } from './generated/sdk.gen';

const ANSWER_TIMEOUT_MS = 3_000;

/** Resolves to true only if the server promptly answers that its clock is before `deadline`. */
export async function isServerTimeBefore(client: Client, deadline: number): Promise<boolean> {
  // Unlike the client's own timeout, cancelling does not mark a slow server as unreachable.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ANSWER_TIMEOUT_MS);
  try {
    const { headers } = await getHealth({ client, signal: controller.signal });
    return Date.parse(headers['server-time']) < deadline;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}
