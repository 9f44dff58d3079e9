import EventSource from 'react-native-sse';
import { refusalOf, unreachable } from './ApiError';
import type { HttpRequest, StreamHandlers, Transport } from './types';

const XHR_DONE = 4;

export function createHttpTransport(baseUrl: string): Transport {
  return {
    baseUrl,
    send: (path, request, signal) => fetch(baseUrl + path, { ...request, signal }),
    stream: (path, request, handlers) => openStream(baseUrl + path, request, handlers),
  };
}

function openStream(url: string, request: HttpRequest, handlers: StreamHandlers) {
  const source = new EventSource<'delta' | 'done'>(url, {
    ...request,
    // Left alone, the library repeats the POST after every answer, and each repeat would count.
    pollingInterval: 0,
    timeoutBeforeConnection: 0,
    lineEndingCharacter: '\n',
  });

  function close() {
    source.removeAllEventListeners();
    source.close();
  }

  source.addEventListener('delta', ({ data }) => handlers.onEvent('delta', data ?? ''));
  source.addEventListener('done', ({ data }) => {
    close();
    handlers.onEvent('done', data ?? '');
  });
  // The server's own error event shares this listener with faults of the connection.
  source.addEventListener('error', (event) => {
    const refused = 'xhrStatus' in event && event.xhrStatus >= 400;
    // A refusal is reported twice, and only the second report has the whole body.
    if (refused && event.xhrState !== XHR_DONE) return;
    close();
    if ('data' in event) handlers.onEvent('error', String(event.data));
    else handlers.onError(refused ? refusalOf(event.xhrStatus, event.message) : unreachable());
  });
  return close;
}
