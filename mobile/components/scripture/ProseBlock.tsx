import { splitSpans, type Block, type Span as StyledText } from '@tertius/core/prose';
import type { ScriptureCheck } from '@tertius/core/scripture';
import { Fragment } from 'react';
import { Text as Span, View } from 'react-native';
import { Text } from '@/components/ui';
import { ReferenceLink, VerifyMarker } from './InlineActions';

interface ProseBlockProps {
  block: Block;
  /** The text that the block's and the checks' offsets point into. */
  source: string;
  checks: readonly ScriptureCheck[];
  serif: boolean;
  fontSize: number;
  onPress: (check: ScriptureCheck) => void;
}

const HEADING_STEPS = [4, 2, 1];
const SERIF = ['font-serif', 'font-serif-italic', 'font-serif-bold', 'font-serif-bold-italic'];
const SANS = ['', 'italic', 'font-bold', 'font-bold italic'];

function Words({ block, source, checks, serif, fontSize, onPress }: ProseBlockProps) {
  const classOf = ({ bold, italic, prompt }: StyledText) => {
    const style = Number(italic) + 2 * Number(bold || block.type === 'heading');
    return `${(serif ? SERIF : SANS)[style] ?? ''}${prompt ? ' bg-highlight' : ''}`;
  };
  const links = checks
    .map((check) => ({ ...check.citation, check }))
    .sort((a, b) => a.start - b.start);
  // Each marker follows the punctuation after its check. Cutting there leaves it a piece to follow.
  const markers = checks
    .filter(({ verify, end }) => verify && end > block.start && end <= block.end)
    .map((check) => ({
      start: 0,
      end: check.end + source.slice(check.end, block.end).search(/[^.,;:!?)]|$/),
      check,
    }));
  const pieces = splitSpans(
    splitSpans(block.spans, markers).map(({ span }) => span),
    links,
  );

  return pieces.map(({ span, range }, i) => {
    const next = pieces[i + 1]?.span.start ?? block.end;
    const className = classOf(span);
    return (
      <Fragment key={span.start}>
        {range ? (
          <ReferenceLink
            className={className}
            fontSize={fontSize}
            onPress={() => onPress(range.check)}
          >
            {span.text}
          </ReferenceLink>
        ) : (
          <Span className={className}>{span.text}</Span>
        )}
        {markers
          .filter(({ end }) => end > span.start && end <= next)
          .map(({ check }, order) => (
            <VerifyMarker
              key={order}
              reference={source.slice(check.citation.start, check.citation.end)}
              fontSize={fontSize}
              onPress={() => onPress(check)}
            />
          ))}
      </Fragment>
    );
  });
}

export function ProseBlock(props: ProseBlockProps) {
  const { block } = props;
  const isHeading = block.type === 'heading';
  const serif = props.serif || block.type === 'quote';
  const fontSize = props.fontSize + (isHeading ? (HEADING_STEPS[block.level - 1] ?? 0) : 0);
  const type = {
    className: serif ? 'font-serif text-ink' : 'text-ink',
    style: { fontSize, lineHeight: fontSize * 1.6 },
  };
  const words = (
    <Text {...type} {...(isHeading && { role: 'heading', 'aria-level': 3 })}>
      <Words {...props} serif={serif} />
    </Text>
  );

  if (block.type === 'quote')
    return <View className="border-l-[3px] border-assistant pl-3">{words}</View>;
  if (block.type !== 'listItem') return words;
  return (
    <View className="flex-row gap-1" style={{ paddingLeft: block.depth * 20 }}>
      <View className="min-w-5">
        <Text {...type}>{block.marker}</Text>
      </View>
      <View className="shrink">{words}</View>
    </View>
  );
}
