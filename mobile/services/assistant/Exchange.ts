import {
  ASSISTANT_CODES,
  assistantResultSchemas,
  type AssistantKind,
  type AssistantResults,
  type ErrorBody,
} from '@tertius/core/schemas';
import { messageOf } from '@/services/api';
import { unreachable } from '@/services/api/ApiError';
import type { ApiCalls } from '@/services/api/types';
import type { Library } from '@/services/library/Library';
import { readJson } from '@/services/storage/readJson';
import { useLiveTexts, useRequests, type LocalRequest } from '@/stores/replies';
import { readStream, type Listener, type StreamEnd } from './readStream';
import { rejoin } from './rejoin';
import { createReveal } from './reveal';

export type Outcome<Kind extends AssistantKind> =
  | { status: 'done'; result: AssistantResults[Kind] }
  | { status: 'stopped'; sent: boolean }
  | { status: 'failed' | 'refused'; error: ErrorBody };

interface Parts<Kind> {
  api: ApiCalls;
  library: Library;
  kind: Kind;
  key: string;
  /** Called once the server has recorded the request. */
  onAdmitted?: () => void;
}

/** One request to the assistant, from the tap to its outcome. It keeps the stores true throughout. */
export class Exchange<Kind extends AssistantKind> {
  readonly outcome: Promise<Outcome<Kind>>;
  private resolve?: (outcome: Outcome<Kind>) => void;
  private readonly over = new AbortController();
  private readonly reveal: ReturnType<typeof createReveal>;
  private readonly unwatch: () => void;
  private request: LocalRequest;
  private sent = false;

  constructor(
    private readonly parts: Parts<Kind>,
    turn: Pick<LocalRequest, 'requestId' | 'words' | 'content'>,
  ) {
    const { key } = parts;
    this.request = { ...turn, status: 'sending', error: null, stop: () => this.stop() };
    this.reveal = createReveal(turn.content, (live) => useLiveTexts.setState({ [key]: live }));
    this.outcome = new Promise((resolve) => (this.resolve = resolve));
    this.publish({});
    // Signing out empties the store, and nothing may be written for that account afterwards.
    this.unwatch = useRequests.subscribe((requests) => {
      if (!requests[key]) this.close({ status: 'stopped', sent: true });
    });
  }

  /** The assistant must see every edit, so whatever is typed or queued goes first. */
  async send(body: object): Promise<void> {
    const { api, library, kind } = this.parts;
    try {
      library.flush();
      await library.sync();
    } catch (failure) {
      this.end({
        status: 'refused',
        error: { code: 'not_synced', message: messageOf(failure) },
      });
    }
    if (this.over.signal.aborted) return;

    this.sent = true;
    const end = await readStream(api, `/ai/${kind}`, body, this.listener);
    const admitted = this.request.status === 'streaming';
    await (end.type === 'dropped' && admitted ? this.follow() : this.conclude(end));
  }

  async follow(): Promise<void> {
    if (this.over.signal.aborted) return;
    this.sent = true;
    this.publish({ status: 'streaming' });
    const onDrop = () => {
      if (!this.over.signal.aborted) this.reveal.update({ reconnecting: true });
    };
    const end = await rejoin(this.parts.api, this.request.requestId, this.listener, onDrop);
    await this.conclude(end.type === 'refused' ? { ...end, type: 'failed' } : end);
  }

  private readonly listener: Listener = {
    signal: this.over.signal,
    onText: (live) => {
      if (this.request.status === 'sending') {
        this.publish({ status: 'streaming' });
        this.parts.onAdmitted?.();
        void this.catchUp();
      }
      this.reveal.update({ ...live, reconnecting: false });
    },
  };

  /** Closing the connection would not stop the server, so Stop travels as a queued change. */
  private stop(): void {
    if (this.over.signal.aborted) return;
    const { sent, parts, request } = this;
    if (sent) parts.library.apply({ type: 'message.stop', requestId: request.requestId });
    this.end({ status: 'stopped', sent });
    if (sent) void this.catchUp();
  }

  private async conclude(end: StreamEnd): Promise<void> {
    if (this.over.signal.aborted) return;
    const synced = this.catchUp();
    // Nothing says that a sermon has changed until the change is on this device.
    if (end.type === 'done' && ['sermon', 'outline'].includes(this.parts.kind)) await synced;
    this.end(this.outcomeOf(end));
  }

  /** If this fails, the library's own syncing tries again. */
  private catchUp(): Promise<void> {
    return this.parts.library.sync().catch(() => undefined);
  }

  private outcomeOf(end: StreamEnd): Outcome<Kind> {
    if (end.type === 'dropped') return { status: 'refused', error: unreachable() };
    if (end.type === 'done') {
      const result = readJson(assistantResultSchemas[this.parts.kind], end.data);
      return result ? { status: 'done', result } : { status: 'failed', error: unreachable() };
    }
    if (end.error.code === ASSISTANT_CODES.stopped) return { status: 'stopped', sent: true };
    return { status: end.type, error: end.error };
  }

  private end(outcome: Outcome<Kind>): void {
    if (this.over.signal.aborted) return;
    const { all, shown } = this.close(outcome);
    const content = outcome.status === 'stopped' ? shown : all;
    const status = this.sent ? outcome.status : 'refused';
    this.publish({ status, content, error: 'error' in outcome ? outcome.error : null });
  }

  private close(outcome: Outcome<Kind>) {
    this.over.abort();
    this.unwatch();
    this.resolve?.(outcome);
    return this.reveal.finish();
  }

  private publish(change: Partial<LocalRequest>): void {
    this.request = { ...this.request, ...change };
    useRequests.setState({ [this.parts.key]: this.request });
  }
}
