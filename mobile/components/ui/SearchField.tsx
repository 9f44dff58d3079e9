import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { classNames } from '@/lib/classNames';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      className={classNames(
        'flex-row items-center rounded-xl border border-line bg-page pl-4 web:focus-within:border-primary',
        className,
      )}
    >
      <Icon as={Search} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        {...props}
        className="min-h-12 min-w-0 flex-1 px-3 text-[16px] text-ink web:outline-none"
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          color="muted"
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
