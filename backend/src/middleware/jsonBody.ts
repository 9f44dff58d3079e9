import type { App } from '../routes/types';
import { AppError } from '../services/errors';

const MAX_DEPTH = 32;
const MAX_VALUES = 100_000;

/**
 * Parses JSON bodies once their shape is known to be modest. A size limit alone is not enough:
 * a few megabytes of brackets become hundreds of megabytes of arrays.
 */
export function parseJsonBodies(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      const refusal = checkShape(body);
      // Many clients name a content type on calls that have no body, and that is no fault.
      if (refusal || body === '') done(refusal);
      else void parse(request, body, done);
    },
  );
}

function checkShape(json: string): AppError | null {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (inString) {
      if (character === '\\') index++;
      else if (character === '"') inString = false;
      continue;
    }
    if (character === '"') inString = true;
    else if (character === ',') values++;
    else if (character === ']' || character === '}') depth--;
    else if (character === '[' || character === '{') {
      depth++;
      values++;
    }
    if (depth > MAX_DEPTH) {
      return new AppError(400, 'too_deep', `The request is nested more than ${MAX_DEPTH} deep.`);
    }
    if (values > MAX_VALUES) {
      return new AppError(413, 'too_large', `The request holds more than ${MAX_VALUES} values.`);
    }
  }
  return null;
}
