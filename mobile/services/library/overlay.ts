// What a screen shows: the stored rows, with the queued changes laid over them.
import type { Change, SermonChange, SermonDoc, ThreadDoc, User } from '@tertius/core/schemas';
import { applyChange, isSermonChange, type Merge } from '@tertius/core/sync';

/** A queued change shows as the latest one, however far this device's clock is behind. */
export function tryChange(doc: SermonDoc | null, change: SermonChange, userId: string): Merge {
  const at = doc && doc.sermon.updatedAt > change.at ? doc.sermon.updatedAt : change.at;
  return applyChange(doc, { ...change, at }, { userId, now: at });
}

export function changesTo(sermonId: string, changes: Change[]): SermonChange[] {
  return changes.filter(isSermonChange).filter((change) => change.sermonId === sermonId);
}

export function overlaySermon(
  stored: SermonDoc | null,
  changes: SermonChange[],
  userId: string,
): SermonDoc | null {
  return changes.reduce((doc, change) => tryChange(doc, change, userId).doc, stored);
}

export function overlayThread(stored: ThreadDoc, changes: Change[]): ThreadDoc {
  const stopped = changes.flatMap((change) =>
    change.type === 'message.stop' ? [change.requestId] : [],
  );
  return {
    thread: stored.thread,
    messages: stored.messages.map((message) =>
      message.role === 'assistant' && stopped.includes(message.requestId)
        ? { ...message, status: 'stopped', undo: null }
        : message,
    ),
  };
}

export function overlayUser(stored: User, changes: Change[]): User {
  return changes.reduce((user, change) => {
    if (change.type !== 'account.update') return user;
    const { defaultLengthMin = user.defaultLengthMin } = change;
    return { ...user, defaultLengthMin, preaching: { ...user.preaching, ...change.preaching } };
  }, stored);
}
