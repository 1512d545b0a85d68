import '@/i18n';

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet, SheetSuppressionContext } from './Sheet';

async function renderSheet({ onClose = jest.fn(), isSuppressed = false }): Promise<void> {
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetSuppressionContext value={isSuppressed}>
        <Sheet isVisible title="Terms" onClose={onClose} />
      </SheetSuppressionContext>
    </SafeAreaInsetsContext>,
  );
}

it('closes on the Android back button', async () => {
  const onClose = jest.fn();
  await renderSheet({ onClose });

  fireEvent(screen.getByText('Terms'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides while the lock covers the app', async () => {
  await renderSheet({ isSuppressed: true });

  expect(screen.queryByText('Terms')).toBeNull();
});
