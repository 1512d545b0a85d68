import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/platform/AdaptersContext';

interface CheckoutPage {
  openPage(url: string): void;
  hasFailed: boolean;
}

/** Opens the provider's page on request, and at once if there is an `initialUrl`. */
export function useCheckoutPage(initialUrl: string | null | undefined): CheckoutPage {
  const { checkoutBrowser } = useAdapters();
  const { mutate: openPage, isError } = useMutation({
    mutationFn: (url: string) => checkoutBrowser.open(url),
  });

  useEffect(() => {
    if (initialUrl) openPage(initialUrl);
  }, [initialUrl, openPage]);

  return { openPage, hasFailed: isError };
}
