import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useAccount, useLibrary } from '@/hooks/library';
import { useServices } from '@/hooks/useServices';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api';
import { shareFile } from '@/services/files';

/** Syncs first, so that the file has this device's latest words. */
export function useDataDownload() {
  const { accounts, session } = useServices();
  const { user } = useAccount();
  const library = useLibrary();
  return useMutation({
    async mutationFn() {
      await library.sync();
      const content = await accounts.downloadData();
      // A download that outlasts its session must leave no file for whoever signs in next.
      if (session.userId() !== user.id) return;
      const name = `Tertius data ${format(new Date(), 'yyyy-MM-dd')}.json`;
      await shareFile({ name, mimeType: 'application/json', content });
    },
    onError: (failure) => toast.error(messageOf(failure)),
  });
}
