import { CoveredContext } from '@/hooks/useIsCovered';
import '@/i18n';

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './Sheet';

async function renderSheet({ onClose = jest.fn(), isCovered = false }): Promise<void> {
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <CoveredContext value={isCovered}>
        <Sheet isVisible title="Terms" onClose={onClose} />
      </CoveredContext>
    </SafeAreaInsetsContext>,
  );
}

it('closes on the Android back button', async () => {
  const onClose = jest.fn();
  await renderSheet({ onClose });

  fireEvent(screen.getByText('Terms'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides while its screen is covered', async () => {
  await renderSheet({ isCovered: true });

  expect(screen.queryByText('Terms')).toBeNull();
});
