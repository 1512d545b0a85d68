import { useNavigation } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Tabs stay mounted, so returning to one would not otherwise refetch its queries. */
export function useRefetchOnScreenFocus(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        void queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
      }),
    [navigation, queryClient, queryKey],
  );
}
