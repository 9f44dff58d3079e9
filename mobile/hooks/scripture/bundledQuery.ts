/** The Bible ships with the app: reading it needs no connection, and it never goes stale. */
export const BUNDLED_QUERY = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 60_000,
  retry: false,
  structuralSharing: false,
} as const;
