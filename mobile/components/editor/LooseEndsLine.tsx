import type { Section, Sermon } from '@tertius/core/schemas';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Tappable, Text } from '@/components/ui';
import { useLooseEnds, type Spot } from '@/hooks/editor/useLooseEnds';

interface LooseEndsLineProps {
  sections: readonly Section[];
  sermon: Sermon;
  onJump: (spot: Spot) => void;
}

/** Counts what is left before preaching. Each press selects the next one in its section. */
export function LooseEndsLine({ sermon, sections, onJump }: LooseEndsLineProps) {
  const { t } = useTranslation('editor');
  const { ends, readLatest } = useLooseEnds(sermon, sections);
  const last = useRef({ position: -1, start: 0 });
  if (ends.length === 0) return null;

  async function jump() {
    const latest = await readLatest();
    const { position, start } = last.current;
    const next =
      latest.find((end) => (end.position - position || end.start - start) > 0) ?? latest[0];
    if (!next) return;
    last.current = next;
    onJump({ ...next });
  }

  const summary = (['quotation', 'prompt'] as const)
    .map((kind) => ({ kind, count: ends.filter((end) => end.kind === kind).length }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => t(`looseEnds.${kind}`, { count }))
    .join(' · ');

  return (
    <Tappable
      aria-label={t('looseEnds.next', { summary })}
      className="justify-center bg-warning-tint"
      onPress={() => void jump()}
    >
      <Column className="flex-row items-center gap-2 px-4 py-2">
        <Text className="flex-1 text-sm font-medium text-warning">{summary}</Text>
        <Icon as={ArrowDown} size={18} color="warning" />
      </Column>
    </Tappable>
  );
}
