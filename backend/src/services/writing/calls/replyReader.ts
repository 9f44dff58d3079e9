import { JSONParser } from '@streamparser/json';

/** The strings of a reply so far, by path, such as `answer` or `sections.2.heading`. */
export type ReplySoFar = ReadonlyMap<string, string>;

/** Where the JSON starts, past any thinking, code fence or greeting; -1 until it does. */
function startOfJson(reply: string): number {
  if (!reply.trimStart().startsWith('<think>')) return reply.indexOf('{');
  const thought = reply.indexOf('</think>');
  return thought === -1 ? -1 : reply.indexOf('{', thought);
}

/** Reads a JSON reply as it arrives. What it shows early is a preview; only `parse` is trusted. */
export function createReplyReader() {
  const soFar = new Map<string, string>();
  const parser = new JSONParser({ emitPartialTokens: true, emitPartialValues: true });
  let reply = '';
  let start = -1;
  let readable = true;

  parser.onError = () => (readable = false);
  parser.onValue = ({ value, key, stack }) => {
    if (typeof value !== 'string') return;
    soFar.set([...stack.slice(1).map((parent) => parent.key), key].join('.'), value);
  };

  return {
    add(text: string): ReplySoFar {
      const read = reply.length;
      reply += text;
      if (start !== -1) {
        if (readable) parser.write(text);
      } else if ((start = startOfJson(reply)) !== -1) parser.write(text.slice(start - read));
      return soFar;
    },

    /** The whole reply, or undefined if it is not JSON. Nothing is ever repaired. */
    parse(): unknown {
      try {
        return JSON.parse(reply.slice(start, reply.lastIndexOf('}') + 1));
      } catch {
        return undefined;
      }
    },
  };
}
