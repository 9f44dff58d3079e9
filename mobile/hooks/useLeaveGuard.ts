import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { guardPage } from '@/lib/guardPage';

/** Holds back any way of leaving the screen while `unsaved`, until `leave` or `stay` answers. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [held, setHeld] = useState<{ proceed: () => void } | null>(null);

  usePreventRemove(unsaved, ({ data }) =>
    setHeld({ proceed: () => navigation.dispatch(data.action) }),
  );
  useEffect(() => {
    if (unsaved && focused) return guardPage((proceed) => setHeld({ proceed }));
  }, [unsaved, focused]);

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave: () => {
      setHeld(null);
      held?.proceed();
    },
  };
}
