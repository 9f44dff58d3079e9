import { onlineManager } from '@tanstack/react-query';
import type { ApiCalls } from '@/services/api/types';
import { readStream, type Listener, type StreamEnd } from './readStream';

const PAUSE_MS = 2_000;

/** Follows a request that the server already has, through any number of lost connections. */
export async function rejoin(
  api: ApiCalls,
  requestId: string,
  listener: Listener,
  onDrop: () => void,
): Promise<StreamEnd> {
  while (!listener.signal.aborted) {
    if (onlineManager.isOnline()) {
      const end = await readStream(api, '/ai/follow', { requestId }, listener);
      if (end.type !== 'dropped') return end;
    }
    onDrop();
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  return { type: 'dropped' };
}
