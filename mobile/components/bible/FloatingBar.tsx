import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '@/components/ui';
import { SHADOWS } from '@/constants/theme';

/** With very large text it scrolls, so that some of the page stays in view. */
export function FloatingBar({ children }: { children: ReactNode }) {
  const { t } = useTranslation('bible');
  return (
    <Card
      role="toolbar"
      aria-label={t('selection.label')}
      style={SHADOWS.floating}
      className="shrink border border-line p-0"
    >
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-2.5">
        {children}
      </ScrollView>
    </Card>
  );
}
