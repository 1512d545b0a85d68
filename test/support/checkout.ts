import { screen, waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '../fakes/FakeDevice';
import { getProviderRef } from './dues';
import { pressButton } from './screens';

/** Waits until the app has opened a checkout, and returns the latest one's provider reference. */
export async function waitForCheckout(device: FakeDevice): Promise<string> {
  await screen.findByText('Waiting for confirmation');
  await waitFor(() => expect(device.checkoutBrowser.open).toHaveBeenCalled());
  return getProviderRef(device.checkoutBrowser.open.mock.lastCall?.[0] ?? '');
}

/** Pays what is due now from Home, up to the checkout. */
export async function payAllAtOnce(device: FakeDevice): Promise<string> {
  await pressButton('Pay all at once');
  await pressButton(/^Pay [\d,]+ birr$/);
  return waitForCheckout(device);
}
