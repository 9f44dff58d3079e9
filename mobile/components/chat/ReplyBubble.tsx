import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import type { Turn } from '@/hooks/assistant';
import { isUnderWay } from '@/stores/replies';
import { LiveReply } from './LiveReply';
import { gistOf } from './gist';

export interface ReplyBubbleProps {
  turn: Turn;
  requestKey: string;
  passages: string | null;
  /** Whether long replies show only their gist. */
  folds: boolean;
  /** Whether the preacher has scrolled up. A reply never folds away under someone reading it. */
  reading: boolean;
  onToggle: (open: boolean) => void;
}

export function ReplyBubble({
  turn,
  requestKey,
  passages,
  folds,
  reading,
  onToggle,
}: ReplyBubbleProps) {
  const { t } = useTranslation('chat');
  const streaming = isUnderWay(turn);
  const [open, setOpen] = useState(false);
  const [wasStreaming, setWasStreaming] = useState(streaming);
  if (wasStreaming !== streaming) {
    setWasStreaming(streaming);
    setOpen(reading || turn.status === 'stopped');
  }

  const gist = folds && !streaming ? gistOf(turn) : null;
  const shown = open ? turn.content : (gist ?? turn.content);
  // The toggle responds at once, and thousands of words render at a lower priority.
  const ended = useDeferredValue(streaming ? undefined : shown);
  if (ended === '') return null;

  return (
    <View className="max-w-full self-start rounded-[20px] rounded-bl-md border border-line bg-card">
      <View className="px-4 py-3">
        <LiveReply requestKey={requestKey} passages={passages} ended={ended} />
      </View>
      {gist !== null && (
        <Tappable
          aria-expanded={open}
          onPress={() => {
            setOpen(!open);
            onToggle(!open);
          }}
          className="flex-row items-center justify-between gap-2 border-t border-line px-4 py-2"
        >
          <Text className="shrink text-sm font-semibold text-assistant-text">
            {t(open ? 'showLess' : 'showAll')}
          </Text>
          <Icon as={open ? ChevronUp : ChevronDown} size={18} color="assistantText" />
        </Tappable>
      )}
    </View>
  );
}
