import { textOf } from '@tertius/core/prose';
import { compareTexts, type ComparedRow, type Stretch } from '@tertius/core/revision';
import { countWords } from '@tertius/core/text';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Fragment, memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span, View } from 'react-native';
import { QuotationMarkers } from '@/components/scripture/QuotationMarkers';
import { Icon, Tappable, Text } from '@/components/ui';

export function SideBySide({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <View className="flex-row">
      <View className="w-1/2 border-r border-line pb-3 pr-3">{left}</View>
      <View className="w-1/2 pb-3 pl-3">{right}</View>
    </View>
  );
}

export function ColumnTitle({ title, text }: { title: string; text?: string }) {
  const { t } = useTranslation('editor');
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
      <Text variant="caption" className="text-ink">
        {title}
      </Text>
      {text !== undefined && (
        <Text variant="meta" className="text-xs">
          {t('words', { count: countWords(text) })}
        </Text>
      )}
    </View>
  );
}

function Marked({ stretches, mark }: { stretches: Stretch[]; mark: string }) {
  return (
    <Text selectable className="text-[15px] leading-[22px] text-ink sm:text-base sm:leading-7">
      {stretches.map(({ text, changed }, index) => {
        if (!changed) return text;
        const words = text.trimEnd();
        return (
          <Fragment key={index}>
            <Span className={mark}>{words}</Span>
            {text.slice(words.length)}
          </Fragment>
        );
      })}
    </Text>
  );
}

/** Longer context would push the change that follows it off a phone's screen. */
const MAX_CONTEXT_LENGTH = 160;

/** Unchanged paragraphs start folded, except a short last one, which gives the next change context. */
function countFoldedRows(rows: ComparedRow[]) {
  const context = textOf(rows.at(-1)?.before ?? []);
  return context.length <= MAX_CONTEXT_LENGTH ? rows.length - 1 : rows.length;
}

function Paragraphs({ rows, changed }: { rows: ComparedRow[]; changed: boolean }) {
  const { t } = useTranslation('editor');
  const [unfolded, setUnfolded] = useState(false);
  const folded = changed || unfolded ? 0 : countFoldedRows(rows);
  return (
    <>
      {folded > 0 && (
        <Tappable
          aria-expanded={false}
          className="mb-3 flex-row items-center justify-center gap-2 rounded-xl bg-fill px-3"
          onPress={() => setUnfolded(true)}
        >
          <Icon as={ChevronsUpDown} size={16} />
          <Text className="shrink text-sm">{t('revise.unchanged', { count: folded })}</Text>
        </Tappable>
      )}
      {rows.slice(folded).map(({ before, after }, index) => (
        <SideBySide
          key={index}
          left={<Marked stretches={before} mark="bg-danger-tint text-danger line-through" />}
          right={<Marked stretches={after} mark="bg-success-tint font-semibold text-success" />}
        />
      ))}
    </>
  );
}

interface ComparisonProps {
  current: string;
  other: string;
  otherTitle: string;
  passages: string | null;
  onMend?: (other: string) => void;
}

/** A section's text beside the one that would replace it, with the changed words marked. */
export const Comparison = memo(function Comparison({
  current,
  other,
  otherTitle,
  passages,
  onMend,
}: ComparisonProps) {
  const { t } = useTranslation('editor');
  return (
    <>
      <QuotationMarkers text={other} passages={passages} onMend={onMend} />
      <View>
        <SideBySide
          left={<ColumnTitle title={t('revise.current')} text={current} />}
          right={<ColumnTitle title={otherTitle} text={other} />}
        />
        {compareTexts(current, other).map((run, index) => (
          <Paragraphs key={index} {...run} />
        ))}
      </View>
    </>
  );
});
