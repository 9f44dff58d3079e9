import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { askBeforeUnload } from '@/lib/askBeforeUnload';

/** Holds back any way of leaving the screen while `unsaved`, until `leave` or `stay` answers. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: () => {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
  };
}
