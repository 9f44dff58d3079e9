import type { User } from '@tertius/core/schemas';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { GRADIENTS } from '@/constants/theme';

function initialsOf({ displayName, email }: User): string {
  const words = (displayName ?? email.replace(/@.*/, '')).split(/[\s._-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function AccountCard({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const initials = initialsOf(user);
  return (
    <View className="flex-row items-center gap-4 rounded-xl bg-card p-4">
      <View
        aria-hidden
        className="h-[60px] w-[60px] items-center justify-center rounded-full"
        style={{ backgroundColor: GRADIENTS.signIn[1] }}
      >
        {initials ? (
          <Text variant="title" allowFontScaling={false} className="font-semibold text-white">
            {initials}
          </Text>
        ) : (
          <Icon as={UserIcon} size={28} color="white" />
        )}
      </View>
      <View className="min-w-0 flex-1 gap-0.5">
        <Text variant="barTitle">{user.displayName ?? t('settings.account')}</Text>
        <Text variant="meta" selectable>
          {user.email || t('settings.noEmail')}
        </Text>
      </View>
    </View>
  );
}
