import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { getAdjacentStep } from '@/utils/groupForm';

import type { GroupForm } from './useGroupForm';

export interface WizardExit {
  /** True while an attempt to leave with unsaved changes awaits an answer. */
  isConfirming: boolean;
  confirm(): void;
  cancel(): void;
}

/** Makes Android's back button go one step back, and holds any exit that would lose changes. */
export function useWizardExit(form: GroupForm): WizardExit {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  const previousStep = getAdjacentStep(form.step, -1);

  usePreventRemove(!form.savedGroup && (form.isDirty || Boolean(previousStep)), ({ data }) => {
    if (previousStep && data.action.type === 'GO_BACK') void form.goToStep(previousStep);
    else if (form.isDirty) setHeldAction(data.action);
    else navigation.dispatch(data.action);
  });

  return {
    isConfirming: heldAction !== undefined,
    confirm() {
      setHeldAction(undefined);
      if (heldAction) navigation.dispatch(heldAction);
    },
    cancel: () => setHeldAction(undefined),
  };
}
