import { createRunSplitter } from '@tertius/core/scripture';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { FinishedRuns, getParagraphGap } from './FinishedRuns';
import { ProseRun } from './ProseRun';
import { useFindingSheet } from './useFindingSheet';

interface ProseProps {
  text: string;
  /** `reading` sets all of it in Lora, not only the block quotes. */
  variant?: 'body' | 'reading';
  fontSize?: number;
  /** What the text is about, such as "Romans 8:28-39", so that "(v. 29)" can be checked. */
  passages?: string | null;
  /** Takes the whole text with one quotation corrected. Without it, markers only explain. */
  onMend?: (text: string) => void;
  streaming?: boolean;
}

/** A body of light Markdown, with references that open their text and a marker on whatever is not KJV. */
export function Prose({
  text,
  variant = 'body',
  fontSize = variant === 'body' ? 16 : 18,
  passages,
  onMend,
  streaming = false,
}: ProseProps) {
  const [split] = useState(createRunSplitter);
  const [mountedStreaming] = useState(streaming);
  const { finished, last } = useMemo(() => split(text), [split, text]);
  const { show, sheet } = useFindingSheet(text, onMend);
  const settings = { serif: variant === 'reading', fontSize, passages, onShow: show };
  return (
    <View>
      <View style={getParagraphGap(fontSize)}>
        {finished.length > 0 && (
          <FinishedRuns runs={finished} skipOffscreen={mountedStreaming} {...settings} />
        )}
        <ProseRun run={last} unfinished={streaming} {...settings} />
      </View>
      {sheet}
    </View>
  );
}
