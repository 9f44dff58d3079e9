import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ErrorState } from '@/components/ui';
import { InterfaceProvider } from './InterfaceProvider';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // A crash during start-up would otherwise stay hidden behind the splash screen.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <InterfaceProvider>
      <ScrollView className="bg-page" contentContainerClassName="grow py-12">
        <ErrorState
          title={t('crash.title')}
          message={t('crash.message')}
          onRetry={() => void retry()}
        />
      </ScrollView>
    </InterfaceProvider>
  );
}
