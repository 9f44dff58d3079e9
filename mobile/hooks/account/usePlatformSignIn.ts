import type { Provider } from '@tertius/core/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { platformSignIn } from '@/services/account/platformSignIn';
import type { PlatformProof } from '@/services/account/types';

/** The providers that both this device and the server can use, and signing in with one. */
export function usePlatformSignIn(onFailure: (failure: unknown) => void) {
  const { accounts, session } = useServices();
  const online = useOnline();
  const [offered, setOffered] = useState<Provider[]>([]);
  const [pending, setPending] = useState<Provider | null>(null);

  useEffect(() => {
    // Without an answer the password form still stands, and explains a lost connection when used.
    if (online) accounts.providers().then(setOffered, () => undefined);
  }, [accounts, online]);

  async function finish(proof: PlatformProof | null) {
    if (!proof) return;
    const opened = await accounts.finishPlatformSignIn(proof);
    await session.start(opened);
    if (opened.separateAccount) toast.info(i18n.t('account:separateAccount'));
  }

  const resume = useEffectEvent(() => finish(platformSignIn.takeReturnedProof()).catch(onFailure));
  useEffect(() => {
    void resume();
  }, []);

  async function signIn(provider: Provider) {
    if (pending) return;
    setPending(provider);
    try {
      const attempt = await accounts.startPlatformSignIn({
        provider,
        returnTo: platformSignIn.returnTo(),
      });
      await finish(await platformSignIn.prove(provider, attempt));
    } catch (failure) {
      onFailure(failure);
    } finally {
      setPending(null);
    }
  }

  return {
    providers: platformSignIn.providers.filter((each) => offered.includes(each)),
    pending,
    signIn,
  };
}
