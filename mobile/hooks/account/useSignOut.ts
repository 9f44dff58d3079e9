import { useMutation } from '@tanstack/react-query';
import { useAccount, useLibrary } from '@/hooks/library';
import { useServices } from '@/hooks/useServices';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api';

const SYNC_PATIENCE_MS = 8000;

/**
 * Signing out wipes the device, so it syncs first. If the server can't be reached, or work would
 * still be lost, it stops with a `warning` for the user to answer.
 */
export function useSignOut() {
  const { accounts, session } = useServices();
  const library = useLibrary();
  const { user } = useAccount();

  async function findWarning() {
    library.flush();
    const synced = await new Promise<boolean>((resolve) => {
      setTimeout(resolve, SYNC_PATIENCE_MS, false);
      library.sync().then(
        () => resolve(true),
        () => resolve(false),
      );
    });
    // The preacher may have gone back to typing during that wait.
    library.flush();
    const { waiting, notices } = library.status();
    const unsynced = waiting + notices.filter((notice) => 'words' in notice).length;
    return synced && unsynced === 0 ? null : { unsynced };
  }

  const { mutate, data, isPending, reset } = useMutation({
    async mutationFn({ anyway }: { anyway: boolean }) {
      const warning = anyway ? null : await findWarning();
      if (warning) return warning;
      // Offline the server can't be told, but the only copy of the token is destroyed.
      await accounts.logOut().catch(() => undefined);
      await session.end(user.id);
      return null;
    },
    onError: (failure) => toast.error(messageOf(failure)),
  });

  return { signOut: mutate, busy: isPending, warning: data, stay: reset };
}
