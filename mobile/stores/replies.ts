import type { ChatMessage, ErrorBody, Progress } from '@tertius/core/schemas';
import { create } from 'zustand';
import { resetOnSignOut } from './session';

/** The latest request on one subject, as this device knows it. */
export interface LocalRequest {
  requestId: string;
  words: string | null;
  /** The reply, once it has ended. */
  content: string;
  /** A refused request never reached a thread. */
  status: ChatMessage['status'] | 'refused';
  error: ErrorBody | null;
  stop: () => void;
}

/** The part that changes many times a second. Only the reply's own bubble watches it. */
export interface LiveText {
  text: string;
  progress?: Progress;
  reconnecting?: boolean;
}

type ByKey<Value> = Partial<Record<string, Value>>;

// These outlive screens, so a draft goes on streaming while the preacher reads elsewhere.
export const useRequests = create<ByKey<LocalRequest>>(() => ({}));
export const useLiveTexts = create<ByKey<LiveText>>(() => ({}));
export const useUnsentTexts = create<ByKey<string>>(() => ({}));
resetOnSignOut(useRequests);
resetOnSignOut(useLiveTexts);
resetOnSignOut(useUnsentTexts);

export const isUnderWay = (request?: Pick<LocalRequest, 'status'>) =>
  request?.status === 'sending' || request?.status === 'streaming';
