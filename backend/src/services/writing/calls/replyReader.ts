import { JSONParser } from '@streamparser/json';

/** The strings of a reply so far, by path, such as `answer` or `sections.2.heading`. */
export type ReplySoFar = ReadonlyMap<string, string>;

const REASONING_START = /^\s*<think(?:ing)?>/;
/** A chat template may supply the opening tag itself, so a reply can contain only this one. */
const REASONING_END = /<\/think(?:ing)?>/;
/** Requires a key, because a model's remarks may contain a {{reference token}}. */
const OBJECT_START = /(?<!\{)\{\s*"/;

/** The reply from the start of its JSON object, after any reasoning, code fence or greeting. */
function skipPreamble(reply: string): string {
  const reasoningEnd = reply.search(REASONING_END);
  if (reasoningEnd === -1 && REASONING_START.test(reply)) return '';
  const content = reply.slice(Math.max(0, reasoningEnd));
  const objectStart = content.search(OBJECT_START);
  return objectStart === -1 ? '' : content.slice(objectStart);
}

/** The JSON value at the start of `text`, or undefined if it is invalid or incomplete. */
function parseLeadingValue(text: string): unknown {
  let result: unknown;
  const parser = new JSONParser({ paths: ['$'] });
  parser.onValue = ({ value }) => (result = value);
  // Text after the value, such as a closing code fence, is also reported as an error.
  parser.onError = () => undefined;
  parser.write(text);
  return result;
}

/** Reads a JSON reply as it arrives. What it shows early is a preview; only `parse` is trusted. */
export function createReplyReader() {
  const soFar = new Map<string, string>();
  const parser = new JSONParser({ emitPartialTokens: true, emitPartialValues: true });
  let reply = '';
  let hasStarted = false;
  let readable = true;

  parser.onError = () => (readable = false);
  parser.onValue = ({ value, key, stack }) => {
    if (typeof value !== 'string') return;
    soFar.set([...stack.slice(1).map((parent) => parent.key), key].join('.'), value);
  };

  return {
    add(text: string): ReplySoFar {
      reply += text;
      const json = hasStarted ? text : skipPreamble(reply);
      hasStarted ||= json !== '';
      if (json && readable) parser.write(json);
      return soFar;
    },

    /** The whole reply, or undefined if it is not JSON. Nothing is ever repaired. */
    parse: () => parseLeadingValue(skipPreamble(reply)),
  };
}
