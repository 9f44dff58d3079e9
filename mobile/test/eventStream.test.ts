import { createHttpTransport } from '@/services/api/httpTransport';

jest.useFakeTimers();

/** Runs the real react-native-sse over a scripted XMLHttpRequest. */
function openStream() {
  const requests = [];
  global.XMLHttpRequest = class {
    static LOADING = 3;
    static DONE = 4;
    status = 0;
    responseText = '';
    open = jest.fn();
    setRequestHeader = jest.fn();
    abort = jest.fn();
    send = () => requests.push(this);
    receive(status, text, readyState = 3) {
      Object.assign(this, { status, readyState, responseText: this.responseText + text });
      this.onreadystatechange();
    }
  };
  const heard = [];
  createHttpTransport('https://tertius.invalid').stream(
    '/ai/sermon',
    { method: 'POST', headers: {}, body: '{}' },
    {
      onEvent: (...event) => heard.push(event),
      onError: ({ status, code }) => heard.push([status, code]),
    },
  );
  jest.advanceTimersByTime(0);
  return { requests, heard };
}

test.each([
  [
    'events split anywhere',
    (xhr) => {
      xhr.receive(200, 'event: delta\ndata: {"text":" Gr');
      xhr.receive(200, 'ace"}\n\nevent: done\ndata: {}\n\n', 4);
    },
    [
      ['delta', '{"text":" Grace"}'],
      ['done', '{}'],
    ],
  ],
  [
    "the server's error event",
    (xhr) => xhr.receive(200, 'event: error\ndata: {}\n\n', 4),
    [['error', '{}']],
  ],
  [
    'a refusal that arrives in two pieces',
    (xhr) => {
      xhr.receive(429, '{"code":"daily_limit",');
      xhr.receive(429, '"message":"No more today."}', 4);
    },
    [[429, 'daily_limit']],
  ],
  ['a dropped connection', (xhr) => xhr.onerror(), [[0, 'unreachable']]],
])('%s: heard once, and the POST is not repeated', (_name, answer, expected) => {
  const { requests, heard } = openStream();
  answer(requests[0]);
  jest.advanceTimersByTime(60_000);
  expect(heard).toEqual(expected);
  expect(requests).toHaveLength(1);
});
