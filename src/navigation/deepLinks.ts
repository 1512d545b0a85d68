import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { navigationRef } from './navigationRef';

/** Matches the end of `zur://join/CODE`, and of the longer URLs of development builds. */
const LINK_PATH = /\/(join|groups|draws|payments)\/([\w-]+)\/?(?:[?#].*)?$/;

function openDeepLink(url: string): void {
  const [, resource, id = ''] = LINK_PATH.exec(url) ?? [];
  switch (resource) {
    case 'join':
      return navigationRef.navigate('JoinByCode', { code: id });
    case 'groups':
      return navigationRef.navigate('GroupDetail', { groupId: id });
    case 'draws':
      return navigationRef.navigate('Draw', { roundId: id });
    case 'payments':
      return navigationRef.navigate('PaymentResult', { paymentId: id });
  }
}

/** Opens incoming links. The latest link waits until `canOpen`, so it survives sign-in. */
export function useDeepLinks(canOpen: boolean): void {
  const [pendingLink, setPendingLink] = useState<{ url: string } | null>(null);
  const openedLink = useRef(pendingLink);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => {
      if (url) setPendingLink({ url });
    });
    const subscription = Linking.addEventListener('url', ({ url }) => setPendingLink({ url }));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canOpen || !pendingLink || pendingLink === openedLink.current) return;
    openedLink.current = pendingLink;
    openDeepLink(pendingLink.url);
  }, [canOpen, pendingLink]);
}
