import { randomUUID } from 'node:crypto';
import { deltaSchema } from '@tertius/core/schemas';
import { createParser, type EventSourceMessage } from 'eventsource-parser';

const decode = ({ event, data }: EventSourceMessage) => ({ event, data: JSON.parse(data) });

/** Starts a request to `/ai/KIND`, and gives its stream as soon as the server has answered. */
export async function openStream(url: string, token: string, kind: string, body: object) {
  const request = { requestId: randomUUID(), ...body };
  const connection = new AbortController();
  const response = await fetch(`${url}/ai/${kind}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(request),
    signal: connection.signal,
  });

  const events: ReturnType<typeof decode>[] = [];
  let text = '';
  let attempt = 1;
  let heardWords = () => {};
  const firstWords = new Promise<void>((resolve) => (heardWords = resolve));
  const parser = createParser({
    onEvent(message) {
      const event = decode(message);
      events.push(event);
      if (event.event !== 'delta') return;
      const delta = deltaSchema.parse(event.data);
      if ((delta.attempt ?? attempt) > attempt) text = '';
      attempt = delta.attempt ?? attempt;
      text += delta.text;
      if (text) heardWords();
    },
  });

  async function readToEnd(): Promise<ReturnType<typeof decode>> {
    if (!response.ok || !response.body) return { event: 'refused', data: await response.json() };
    await response.body
      .pipeThrough(new TextDecoderStream())
      .pipeTo(new WritableStream({ write: (chunk) => parser.feed(chunk) }))
      .catch(() => undefined);
    const last = events.at(-1);
    return last && last.event !== 'delta' ? last : { event: 'dropped', data: null };
  }

  return {
    requestId: request.requestId,
    status: response.status,
    headers: response.headers,
    events,
    firstWords,
    /** The reply as the app would show it now. */
    text: () => text,
    /** `done` or `error`; `refused` for an HTTP error, and `dropped` when the stream just ends. */
    ending: readToEnd(),
    drop: () => connection.abort(),
  };
}

/** Makes a request and reads it to its end. */
export async function ask(url: string, token: string, kind: string, body: object) {
  const stream = await openStream(url, token, kind, body);
  return { ...stream, ...(await stream.ending), text: stream.text() };
}
