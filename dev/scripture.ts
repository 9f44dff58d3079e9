// Reads JSON lines and answers each: {"input"} is a typed reference, {"text"} is prose to check.
import { createInterface } from 'node:readline';
import { checkQuotations, parseReference } from '@tertius/core/scripture';
import { z } from 'zod';

const Question = z.union([z.object({ input: z.string() }), z.object({ text: z.string() })]);

async function answer(question: z.infer<typeof Question>) {
  if ('input' in question) {
    const parsed = parseReference(question.input);
    return parsed.ok
      ? { references: parsed.references }
      : { references: [], message: parsed.message };
  }
  const checks = await checkQuotations(question.text);
  const byCitation = new Map(
    checks.map(({ citation, references }) => [citation.start, references]),
  );
  return {
    references: [...byCitation.values()].flat(),
    verify: checks.some(({ verify }) => verify),
  };
}

function readQuestion(line: string) {
  try {
    return Question.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (!line.trim()) continue;
  const question = readQuestion(line.trim());
  if (!question) process.exitCode = 1;
  const reply = question
    ? await answer(question)
    : { error: 'Each line must be JSON with an "input" or a "text" string' };
  console.log(JSON.stringify(reply));
}
