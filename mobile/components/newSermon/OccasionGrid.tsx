import { OCCASIONS, type Occasion } from '@tertius/core/schemas';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Church from 'lucide-react-native/icons/church';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Mic from 'lucide-react-native/icons/mic';
import Star from 'lucide-react-native/icons/star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { Card, Icon, Tappable, Text } from '@/components/ui';
import { classNames } from '@/lib/classNames';

const ICONS = {
  sunday: Church,
  midweek: BookOpenText,
  youth: Users,
  wedding: Heart,
  funeral: Flower,
  special: CalendarHeart,
  christmas: Star,
  easter: Sunrise,
  revival: Flame,
  conference: Mic,
  prayer: HandHeart,
  devotional: Coffee,
};

/** One, two or three columns, by how much text fits across the screen. */
function useColumnWidth() {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < 340) return 'basis-full';
  return width / fontScale < 640 ? 'basis-[40%]' : 'basis-[30%]';
}

interface OccasionGridProps {
  value: Occasion;
  onChange: (occasion: Occasion) => void;
}

export const OccasionGrid = memo(function OccasionGrid({ value, onChange }: OccasionGridProps) {
  const { t } = useTranslation(['sermons', 'common']);
  const columnWidth = useColumnWidth();
  return (
    <Card className="gap-3">
      <Text variant="label">{t('form.occasion')}</Text>
      <View role="radiogroup" aria-label={t('form.occasion')} className="flex-row flex-wrap gap-2">
        {OCCASIONS.map((occasion) => {
          const chosen = occasion === value;
          return (
            <Tappable
              key={occasion}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(occasion)}
              className={classNames(
                'min-h-14 grow flex-row items-center gap-2 rounded-xl border-2 py-1 pl-2 pr-1',
                columnWidth,
                chosen ? 'border-primary bg-primary-tint' : 'border-fill',
              )}
            >
              <View
                className={classNames(
                  'h-8 w-8 items-center justify-center rounded-full',
                  chosen ? 'bg-primary' : 'bg-fill',
                )}
              >
                <Icon as={ICONS[occasion]} size={17} color={chosen ? 'onPrimary' : 'body'} />
              </View>
              <Text
                className={classNames(
                  'flex-1 text-sm font-medium',
                  chosen && 'text-primary-strong',
                )}
              >
                {t(`common:occasion.${occasion}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Card>
  );
});
