import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmDialog, Field, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { messageOf } from '@/services/api';

const WORD = 'DELETE';

export function DeleteAccountDialog({ userId, onClose }: { userId: string; onClose: () => void }) {
  const { t } = useTranslation('account');
  const { accounts, session } = useServices();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    async mutationFn() {
      await accounts.deleteAccount();
      await session.end(userId, 'accountDeleted');
    },
  });
  return (
    <ConfirmDialog
      open
      destructive
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      confirmDisabled={typed.trim() !== WORD}
      loading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={() => {
        // Once the request has gone, Cancel could only pretend to stop it.
        if (!deletion.isPending) onClose();
      }}
    >
      {Platform.OS === 'ios' && <Text variant="meta">{t('deleteAccount.apple')}</Text>}
      <Field
        label={t('deleteAccount.field', { word: WORD })}
        hint={t('deleteAccount.hint')}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        error={deletion.error ? messageOf(deletion.error) : undefined}
      />
    </ConfirmDialog>
  );
}
