import { authenticateAsync, type LocalAuthenticationResult } from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');

const PROMPT = { message: 'Unlock Zur', cancelLabel: 'Cancel' };

it.each<[LocalAuthenticationResult, string]>([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'failed'],
])('maps %j to %s', async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await biometrics.authenticate(PROMPT)).toBe(expected);
});

it('does not accept the device passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await biometrics.authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});
