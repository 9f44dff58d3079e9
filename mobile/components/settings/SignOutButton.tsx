import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ConfirmDialog, Tappable, Text } from '@/components/ui';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useColors } from '@/hooks/useTheme';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const colors = useColors();
  const { signOut, busy, warning, stay } = useSignOut();
  const count = warning?.unsynced ?? 0;
  return (
    <>
      <Tappable
        aria-busy={busy}
        disabled={busy}
        onPress={() => signOut({ anyway: false })}
        className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-xl bg-card px-4 py-2 opacity-100"
      >
        {busy && <ActivityIndicator aria-hidden color={colors.danger} />}
        <Text className="text-[17px] font-medium text-danger">{t('signOut.action')}</Text>
      </Tappable>
      <ConfirmDialog
        open={Boolean(warning)}
        destructive
        title={t(count > 0 ? 'signOut.title' : 'signOut.offlineTitle')}
        message={count > 0 ? t('signOut.unsynced', { count }) : t('signOut.offline')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={() => signOut({ anyway: true })}
        onClose={stay}
      />
    </>
  );
}
