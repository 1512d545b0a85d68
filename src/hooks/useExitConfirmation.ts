import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export interface ExitConfirmation {
  /** True while an attempt to leave with unsaved changes awaits an answer. */
  isConfirming: boolean;
  confirm(): void;
  cancel(): void;
}

/** Holds any exit from the screen while `isDirty`. If given, `stepBack` handles Back instead. */
export function useExitConfirmation(isDirty: boolean, stepBack?: () => void): ExitConfirmation {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();

  usePreventRemove(isDirty || Boolean(stepBack), ({ data }) => {
    if (stepBack && data.action.type === 'GO_BACK') stepBack();
    else if (isDirty) setHeldAction(data.action);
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
