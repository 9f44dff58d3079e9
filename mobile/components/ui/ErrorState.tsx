import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState danger icon={CircleAlert} title={title ?? t('errorTitle')} message={message}>
      {onRetry && <Button label={t('retry')} onPress={() => onRetry()} />}
    </EmptyState>
  );
}
