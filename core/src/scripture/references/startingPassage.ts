import { findReferences } from './findReferences';
import { parseReference, type ParsedReference } from './parseReference';

/** Reads a sermon's starting passage, which may carry a remark: "Romans 8:28, on suffering". */
export function readStartingPassage(text: string): ParsedReference {
  const parsed = parseReference(text);
  if (parsed.ok) return parsed;

  const found = findReferences(text);
  const problem = found.find((each) => each.problem !== null)?.problem;
  if (problem) return { ok: false, message: problem };

  // A number left outside brackets is likely part of a mistyped reference, which must not be dropped unseen.
  const remark = found.reduceRight(
    (rest, { start, end }) => rest.slice(0, start) + rest.slice(end),
    text,
  );
  if (found.length === 0 || /\d/.test(remark.replace(/\(.*\)/, ''))) return parsed;
  return { ok: true, references: found.flatMap(({ references }) => references) };
}
