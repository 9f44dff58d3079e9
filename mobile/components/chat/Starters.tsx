import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import type strings from '@/locales/en/chat.json';

export interface Starter {
  name: keyof typeof strings.starters;
  icon: LucideIcon;
}

interface StartersProps {
  starters: Starter[];
  /** Under a reply they are small, so that they don't push it off the screen. */
  compact: boolean;
  onPick: (words: string) => void;
}

/** Ways to begin. Each fills the composer without sending, since a request counts. */
export function Starters({ starters, compact, onPick }: StartersProps) {
  const { t } = useTranslation('chat');
  const flexBasis = (compact ? 150 : 288) * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-2">
      {starters.map(({ name, icon }) => (
        <Tappable
          key={name}
          onPress={() => onPick(t(`starters.${name}.words`))}
          style={{ flexBasis }}
          className="min-w-[45%] shrink grow flex-row items-center gap-3 rounded-2xl border border-line bg-card px-3 py-2.5"
        >
          <View
            className={
              compact ? '' : 'h-10 w-10 items-center justify-center rounded-xl bg-assistant-tint'
            }
          >
            <Icon as={icon} color="assistant" />
          </View>
          <View className="flex-1">
            <Text variant="label" className={compact ? 'text-sm' : 'text-[15px] leading-5'}>
              {t(`starters.${name}.title`)}
            </Text>
            {!compact && (
              <Text variant="meta" className="text-[13px] leading-5">
                {t(`starters.${name}.hint`)}
              </Text>
            )}
          </View>
        </Tappable>
      ))}
    </View>
  );
}
