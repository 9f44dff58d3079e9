import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui';
import { SHADOWS } from '@/constants/theme';

export function FloatingBar({ children }: { children: ReactNode }) {
  const { t } = useTranslation('bible');
  return (
    <Card
      role="toolbar"
      aria-label={t('selection.label')}
      style={SHADOWS.floating}
      className="gap-2 border border-line p-2.5"
    >
      {children}
    </Card>
  );
}
