export {
  useAccount,
  usePassageThreads,
  useSermon,
  useSermons,
  useSyncStatus,
  useThread,
} from './queries';
export { LibraryContext, useLibrary } from './useLibrary';
