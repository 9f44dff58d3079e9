import { useMutation } from '@tanstack/react-query';
import { draftResultSchema } from '@tertius/core/schemas';
import { useLibrary } from '@/hooks/library';
import { useServices } from '@/hooks/useServices';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api';

export function useUndo(requestId: string) {
  const { api } = useServices();
  const library = useLibrary();
  return useMutation({
    async mutationFn() {
      // Hand edits go first, so that the server knows to leave them.
      library.flush();
      await library.sync();
      await api.json('POST', '/ai/undo', { body: { requestId }, schema: draftResultSchema });
      await library.sync();
    },
    onSuccess: () => haptics.success(),
    onError: (failure) => toast.error(messageOf(failure)),
  });
}
