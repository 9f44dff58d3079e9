/** A Markdown heading, a horizontal rule, or a bold line that is no sentence. It may be incomplete. */
const HEADING_LINE = /^(?:#{1,6}(?: .{0,100})?|[-_*]{3,}|\*\*[^*.!?{[]{0,100}\*{0,2}:?)$/;
/** A heading that cites a verse is what gets the quotation beside it checked. */
const CHAPTER_AND_VERSE = /\d:\d/;

/**
 * Removes the headings that a model wrote into `body`, since the app shows `heading` itself.
 * Lines that `currentBody` already has may be the preacher's, and stay.
 */
export function stripHeadings(body: string, heading: string, currentBody: string): string {
  const isAddedHeading = (line: string) =>
    line !== '' &&
    !CHAPTER_AND_VERSE.test(line) &&
    (HEADING_LINE.test(line) || line.toLowerCase() === heading.toLowerCase()) &&
    !`\n${currentBody}`.includes(`\n${line}`);
  return body
    .split('\n')
    .filter((line) => !isAddedHeading(line.trim()))
    .join('\n');
}
