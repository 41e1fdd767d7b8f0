import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

export type LeaveGuard = { isBlocking: boolean; allowAction: () => void; cancelAction: () => void };

/** While `isActive`, blocks every action that would close the screen until the member decides. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return {
    isBlocking: isActive && blockedAction !== null,
    allowAction() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelAction: () => setBlockedAction(null),
  };
}
