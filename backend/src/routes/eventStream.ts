import { PassThrough } from 'node:stream';
import { HEARTBEAT_MS, type AssistantEvent } from '@tertius/core/schemas';
import type { FastifyReply } from 'fastify';
import type { Feed } from '../services/assistant/liveRun';

/** Answers with server-sent events. It never sends `retry:`, which makes clients repeat a POST. */
export function sendEvents(reply: FastifyReply, feed: Feed): FastifyReply {
  const stream = new PassThrough();
  const gone = new AbortController();
  stream.on('close', () => gone.abort());

  // Clients trim each data line, so even plain text travels as JSON.
  const send = ({ event, data }: AssistantEvent) => {
    if (stream.writable) stream.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
  };
  // Proxies cut idle streams, and a comment would be invisible to the app's watchdog.
  const heartbeat = setInterval(() => send({ event: 'delta', data: { text: '' } }), HEARTBEAT_MS);
  void feed(send, gone.signal).finally(() => {
    clearInterval(heartbeat);
    stream.end();
    gone.abort();
  });

  return reply
    .type('text/event-stream; charset=utf-8')
    .header('cache-control', 'no-store, no-transform')
    .header('x-accel-buffering', 'no')
    .send(stream);
}
