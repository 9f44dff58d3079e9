import type { Section } from '@tertius/core/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon, IconButton, Text } from '@/components/ui';
import { openingWords } from '@/lib/openingWords';

interface OrderRowProps {
  section: Section;
  label: string;
  first: boolean;
  last: boolean;
  onMove: (step: 1 | -1) => void;
}

export function OrderRow({ section, label, first, last, onMove }: OrderRowProps) {
  const { t } = useTranslation('editor');
  return (
    <View className="flex-row items-center rounded-2xl bg-fill pr-1">
      <Sortable.Handle>
        <View
          testID="drag-handle"
          className="h-[60px] w-12 items-center justify-center web:cursor-grab"
        >
          <Icon as={GripVertical} color="muted" />
        </View>
      </Sortable.Handle>
      <View className="flex-1 py-2">
        <Text variant="meta" className="text-[13px] font-medium leading-5">
          {label}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {section.heading || openingWords(section.body)}
        </Text>
      </View>
      <IconButton
        icon={ChevronUp}
        label={t('order.up', { label })}
        disabled={first}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('order.down', { label })}
        disabled={last}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
