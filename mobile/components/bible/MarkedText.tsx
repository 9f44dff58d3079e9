import type { TextRange } from '@tertius/core/scripture';
import { Fragment } from 'react';
import { Text as Span } from 'react-native';

interface MarkedTextProps {
  text: string;
  /** In order, without overlaps. */
  marks: readonly TextRange[];
  markClassName: string;
}

/** Goes inside a Text. */
export function MarkedText({ text, marks, markClassName }: MarkedTextProps) {
  return (
    <>
      {marks.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(marks[index - 1]?.end, start)}
          <Span className={markClassName}>{text.slice(start, end)}</Span>
        </Fragment>
      ))}
      {text.slice(marks.at(-1)?.end)}
    </>
  );
}
