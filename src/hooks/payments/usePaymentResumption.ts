import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '@/platform/AdaptersContext';
import { clearPaymentAttempt, loadPaymentAttempt } from '@/platform/paymentAttempt';

/** At launch, returns to the result screen if the app was killed before the member left it. */
export function usePaymentResumption(): void {
  const navigation = useNavigation();
  const { storage } = useAdapters();

  useEffect(() => {
    void loadPaymentAttempt(storage).then((attempt) => {
      if (attempt?.stage === 'created') {
        navigation.navigate('PaymentResult', { paymentId: attempt.paymentId });
      }
    });
  }, [navigation, storage]);
}

/** Stops resuming `paymentId` once the member leaves the calling screen. */
export function useEndResumptionOnLeave(paymentId: string): void {
  const navigation = useNavigation();
  const { storage } = useAdapters();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => void clearPaymentAttempt(storage, paymentId)),
    [navigation, storage, paymentId],
  );
}
