import type { AssistantEvent, Progress } from '@tertius/core/schemas';
import type { Delta } from '../writing/types';

export type Send = (event: AssistantEvent) => void;

/** Sends a run's events, the ending last. The signal aborts when the connection closes. */
export type Feed = (send: Send, gone: AbortSignal) => Promise<void>;

/** A run that this process is working on. It goes on whether or not anyone is listening. */
export class LiveRun {
  text = '';
  progress: Progress | undefined;
  private attempt = 1;
  private readonly listeners = new Set<Send>();
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;

  constructor(public checkpoint: unknown) {}

  readonly emit = (delta: Delta): void => {
    if (this.signal.aborted) return;
    this.text = (delta.attempt > this.attempt ? '' : this.text) + delta.text;
    this.attempt = delta.attempt;
    this.progress = delta.progress ?? this.progress;
    for (const send of this.listeners) send({ event: 'delta', data: delta });
  };

  readonly saveCheckpoint = (checkpoint: unknown): void => {
    this.checkpoint = checkpoint;
  };

  /** Sends everything so far, then each new piece until the signal aborts. */
  listen(send: Send, signal: AbortSignal): void {
    const { text, attempt, progress } = this;
    send({ event: 'delta', data: { text, attempt, progress } });
    this.listeners.add(send);
    signal.addEventListener('abort', () => this.listeners.delete(send));
  }

  abort(): void {
    this.controller.abort();
  }
}
