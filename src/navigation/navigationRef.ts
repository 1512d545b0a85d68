import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

/** Navigates from outside a screen, such as for a deep link or a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
