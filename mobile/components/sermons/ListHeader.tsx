import { LIMITS } from '@tertius/core/schemas';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ImportSheet } from '@/components/documents/ImportSheet';
import { Column, IconButton, SearchField, Text } from '@/components/ui';
import { GRADIENTS, MAX_BAR_FONT_SCALE } from '@/constants/theme';

interface ListHeaderProps {
  count: number;
  search: string;
  onSearch: (text: string) => void;
}

export function ListHeader({ count, search, onSearch }: ListHeaderProps) {
  const { t } = useTranslation('sermons');
  const { top } = useSafeAreaInsets();
  const [importing, setImporting] = useState(false);
  return (
    <LinearGradient colors={GRADIENTS.listHeader} style={{ paddingTop: top }}>
      <Column className="gap-4 p-5">
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="grow">
            <Text
              variant="screenTitle"
              role="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="text-white"
            >
              {t('title')}
            </Text>
            <Text
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="text-[15px] leading-6 text-white/70"
            >
              {t('count', { count })}
            </Text>
          </View>
          <IconButton
            icon={FileInput}
            color="white"
            className="bg-white/10"
            label={t('import')}
            onPress={() => setImporting(true)}
          />
          <IconButton
            icon={Plus}
            iconSize={24}
            variant="gold"
            label={t('new')}
            onPress={() => router.navigate('/sermon/new')}
          />
        </View>
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          maxLength={LIMITS.title}
          value={search}
          onChangeText={onSearch}
          className="bg-card"
        />
      </Column>
      <ImportSheet open={importing} onClose={() => setImporting(false)} />
    </LinearGradient>
  );
}
