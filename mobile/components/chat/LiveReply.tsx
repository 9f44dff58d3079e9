import { View } from 'react-native';
import { Prose } from '@/components/scripture/Prose';
import { useLiveTexts } from '@/stores/replies';
import { TypingDots } from './TypingDots';

interface LiveReplyProps {
  requestKey: string;
  passages?: string | null;
  /** The text to show once the reply has ended. Giving it here spares drawing the rest again. */
  ended?: string;
}

/** A reply as it is written, with typing dots after it. */
export function LiveReply({ requestKey, passages, ended }: LiveReplyProps) {
  const text = useLiveTexts((texts) => ended ?? texts[requestKey]?.text ?? '');
  const streaming = ended === undefined;
  return (
    <View className="gap-1">
      {text !== '' && <Prose text={text} passages={passages} streaming={streaming} />}
      {streaming && <TypingDots />}
    </View>
  );
}
