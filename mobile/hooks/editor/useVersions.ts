import { useQuery } from '@tanstack/react-query';
import { versionsSchema, type Section } from '@tertius/core/schemas';
import { useLibrary } from '@/hooks/library';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import { queryKeys } from '@/lib/queryKeys';

/** A section's earlier texts, newest first: the server's, and those that this device replaced. */
export function useVersions({ id, sermonId, body }: Section) {
  const library = useLibrary();
  const { api } = useServices();
  const online = useOnline();

  const onDevice = useQuery({
    queryKey: queryKeys.feature('versions', id, 'device'),
    queryFn: () => library.recentVersions(sermonId, id),
    staleTime: 0,
  });
  const onServer = useQuery({
    queryKey: queryKeys.feature('versions', id, 'server'),
    queryFn: async () => {
      await library.sync();
      return api.json('GET', `/sections/${id}/versions`, { schema: versionsSchema });
    },
    staleTime: 0,
    enabled: online,
  });

  const versions = [...(onDevice.data ?? []), ...(onServer.data?.versions ?? [])]
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .filter(
      (version, index, all) => all.findIndex((other) => other.body === version.body) === index,
    )
    .filter((version) => version.body !== body && version.body.trim() !== '');

  return {
    versions,
    online,
    loading: onDevice.isFetching || onServer.isFetching,
    failed: onServer.isError,
    retry: () => void onServer.refetch(),
  };
}
