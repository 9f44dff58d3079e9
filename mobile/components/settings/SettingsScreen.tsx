import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Download from 'lucide-react-native/icons/download';
import Feather from 'lucide-react-native/icons/feather';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column, Screen, Text } from '@/components/ui';
import { useDataDownload } from '@/hooks/account/useDataDownload';
import { useAccount } from '@/hooks/library';
import { useOnline } from '@/hooks/useOnline';
import { AccountCard } from './AccountCard';
import { AppearanceRow } from './AppearanceRow';
import { DefaultLengthRow } from './DefaultLengthRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const { user } = useAccount();
  const download = useDataDownload();
  const [deleting, setDeleting] = useState(false);
  const offlineNote = useOnline() ? undefined : t('settings.needsConnection');
  const preachingSet = Object.values(user.preaching).some((part) => part.length > 0);

  return (
    <Screen edges={['top']} className="bg-grouped">
      <ScrollView>
        <Column className="gap-6 px-4 pb-8 pt-5">
          <Text variant="screenTitle" role="heading" className="-mb-2 px-1">
            {t('settings.title')}
          </Text>
          <AccountCard user={user} />

          <SettingsGroup title={t('settings.sermons')}>
            <DefaultLengthRow minutes={user.defaultLengthMin} />
            <SettingsRow
              icon={Feather}
              tile="assistant"
              label={t('preaching.title')}
              value={t(preachingSet ? 'preaching.set' : 'preaching.notSet')}
              onPress={() => router.navigate('/account/preaching')}
            />
          </SettingsGroup>

          <SettingsGroup title={t('settings.app')}>
            <AppearanceRow />
            <SettingsRow
              icon={BookMarked}
              tile="gold"
              label={t('credits.title')}
              onPress={() => router.navigate('/account/credits')}
            />
          </SettingsGroup>

          <SettingsGroup title={t('settings.data')} footnote={t('settings.modelNotice')}>
            <SettingsRow
              icon={Download}
              tile="success"
              label={t('settings.download')}
              loading={download.isPending}
              onPress={() => download.mutate()}
              unavailable={offlineNote}
            />
            <SettingsRow
              icon={Trash}
              tile="danger"
              label={t('deleteAccount.action')}
              onPress={() => setDeleting(true)}
              unavailable={offlineNote}
            />
          </SettingsGroup>

          <SignOutButton />
        </Column>
      </ScrollView>
      {deleting && <DeleteAccountDialog userId={user.id} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
