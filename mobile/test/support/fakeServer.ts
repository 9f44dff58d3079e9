import { ApiError } from '@/services/api';
import { unreachable } from '@/services/api/ApiError';

/**
 * Stands in for the network under the app's real API client. A route's handler gets the body and
 * returns JSON, bytes or nothing, or throws an ApiError to refuse. A streaming route's handler
 * also gets the stream, which stays in `streams` for a test to drive.
 */
export function createFakeServer() {
  const routes = new Map();

  function receive(path, { method, headers, body }) {
    const token = headers.authorization?.replace('Bearer ', '');
    const call = { method, path, token, body: typeof body === 'string' ? JSON.parse(body) : body };
    server.calls.push(call);
    return { call, handler: routes.get(`${method} ${path.split('?')[0]}`) };
  }

  const server = {
    baseUrl: 'https://tertius.invalid',
    reachable: true,
    calls: [],
    streams: [],
    on: (route, handler) => void routes.set(route, handler),
    callsTo: (path) => server.calls.filter((call) => call.path.startsWith(path)),

    async send(path, request) {
      if (!server.reachable) throw new TypeError('Network request failed');
      const { call, handler } = receive(path, request);
      try {
        if (!handler) throw new ApiError(404, 'not_found', 'Not found.');
        return reply(200, await handler(call.body, call));
      } catch (error) {
        if (!(error instanceof ApiError) || error.status === 0) throw error;
        return reply(error.status, { code: error.code, message: error.message });
      }
    },

    stream(path, request, handlers) {
      const stream = {
        path,
        body: JSON.parse(request.body),
        closed: false,
        emit: (name, data) => void (stream.closed || handlers.onEvent(name, JSON.stringify(data))),
        fail: (error = unreachable()) => void (stream.closed || handlers.onError(error)),
      };
      const open = async () => {
        if (!server.reachable) throw unreachable();
        server.streams.push(stream);
        await receive(path, request).handler?.(stream.body, stream);
      };
      Promise.resolve().then(open).catch(stream.fail);
      return () => void (stream.closed = true);
    },
  };
  return server;
}

const reply = (status, body) => ({
  status,
  text: async () => JSON.stringify(body) ?? '',
  arrayBuffer: async () => new Uint8Array(body ?? []).buffer,
});
