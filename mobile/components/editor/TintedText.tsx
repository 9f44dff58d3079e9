import { tintsOf, type Tint } from '@tertius/core/revision';
import { memo, useMemo } from 'react';
import { Text as Span } from 'react-native';
import { useQuotations } from '@/hooks/scripture';

// Colour only: another weight or slant would move the letters from under a browser's caret.
const TINTS: Record<Exclude<Tint, 'plain'>, string> = {
  mark: 'text-muted',
  quotation: 'text-assistant-text',
  prompt: 'bg-highlight text-ink',
  doubtful: 'bg-warning-tint text-warning underline',
};

const Paragraph = memo(function Paragraph({
  text,
  doubtful,
}: {
  text: string;
  doubtful: string[];
}) {
  return tintsOf(text, doubtful).map((stretch, index) =>
    stretch.tint === 'plain' || stretch.text.trim() === '' ? (
      stretch.text
    ) : (
      <Span key={index} className={TINTS[stretch.tint]}>
        {stretch.text}
      </Span>
    ),
  );
});

interface TintedTextProps {
  text: string;
  /** The text as last saved, whose quotations have been checked already. */
  saved: string;
  passages: string | null;
}

/** A body as coloured spans. A keystroke draws only its own paragraph again. */
export function TintedText({ text, saved, passages }: TintedTextProps) {
  const { data } = useQuotations({ text: saved, earlier: [] }, passages);
  const doubtful = useMemo(
    () =>
      data?.checks
        .filter(({ verify }) => verify)
        .map(({ quotation, citation }) => quotation ?? citation)
        .map(({ start, end }) => data.text.slice(start, end)) ?? [],
    [data],
  );
  return text
    .split('\n\n')
    .flatMap((paragraph, index) => [
      index > 0 && '\n\n',
      <Paragraph key={index} text={paragraph} doubtful={doubtful} />,
    ]);
}
