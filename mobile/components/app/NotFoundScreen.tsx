import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useSession } from '@/stores/session';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const home = useSession((session) => (session.status === 'signedIn' ? '/' : '/sign-in'));
  return (
    <Screen edges={['top', 'bottom']}>
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon={Compass} title={t('notFound.title')} message={t('notFound.message')}>
          <Button label={t('notFound.action')} onPress={() => router.replace(home)} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
