import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { ToastHost } from '@/components/ui';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { usePulpit } from '@/stores/pulpit';
import { useSession } from '@/stores/session';

/** The first is where signing in leads. */
const ACCOUNT_ROUTES = [
  '(tabs)',
  'sermon/new',
  'sermon/[id]/chat',
  'sermon/[id]/edit',
  'sermon/[id]/outline',
  'sermon/[id]/preach',
  'passage/[ref]',
  'passage/pick',
  'account/preaching',
  'account/credits',
];

void SplashScreen.preventAutoHideAsync();

export function RootStack() {
  const status = useSession((session) => session.status);
  const preaching = usePulpit((pulpit) => pulpit.active);
  const reducedMotion = useReducedMotion();
  const ready = useBundledFonts() && status !== 'restoring';

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <>
      <OfflineBanner>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: reducedMotion ? 'none' : 'slide_from_right',
            // On iOS 26 the default is a full-width back swipe, which competes with slider drags.
            fullScreenGestureEnabled: false,
          }}
        >
          <Stack.Protected guard={status === 'signedIn'}>
            {ACCOUNT_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
          </Stack.Protected>
        </Stack>
      </OfflineBanner>
      {!preaching && <ToastHost />}
    </>
  );
}
