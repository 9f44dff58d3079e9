import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmDialog, Icon, Text } from '@/components/ui';
import { useNotices, type Notice } from '@/hooks/library/useNotices';
import { toast } from '@/lib/toast';

function NoticeCard({ message, children }: { message: string; children?: ReactNode }) {
  return (
    <View role="alert" className="gap-3 rounded-2xl bg-warning-tint p-4">
      <View className="flex-row gap-3">
        <Icon as={TriangleAlert} color="warning" />
        <Text className="flex-1 text-sm text-warning">{message}</Text>
      </View>
      {children && <View className="flex-row flex-wrap justify-end gap-2">{children}</View>}
    </View>
  );
}

/** Conflicts, words that need a home, and storage failures. Without any it draws nothing. */
export function SyncNotices({ sermonId }: { sermonId?: string }) {
  const { t } = useTranslation('sync');
  const { notices, storageFailed, dismiss, recover } = useNotices(sermonId);
  const [discarding, setDiscarding] = useState<Notice | null>(null);
  const stopDiscarding = () => {
    setDiscarding(null);
  };

  const keep = (notice: Parameters<typeof recover>[0]) => {
    try {
      router.push(`/sermon/${recover(notice)}/edit`);
    } catch {
      toast.error(t('storageFailed'));
    }
  };

  if (notices.length === 0 && !storageFailed) return null;
  return (
    <View className="gap-3">
      {storageFailed && <NoticeCard message={t('storageFailed')} />}
      {notices.map((notice) => (
        <NoticeCard key={notice.id} message={t(`notice.${notice.kind}`, { title: notice.title })}>
          {notice.kind === 'conflict' ? (
            <Button
              label={t('understood')}
              variant="outline"
              size="sm"
              onPress={() => {
                dismiss(notice);
              }}
            />
          ) : (
            <>
              <Button
                label={t('discard')}
                variant="outline"
                size="sm"
                onPress={() => {
                  setDiscarding(notice);
                }}
              />
              <Button
                label={t('keepCopy')}
                size="sm"
                onPress={() => {
                  keep(notice);
                }}
              />
            </>
          )}
        </NoticeCard>
      ))}
      <ConfirmDialog
        open={discarding !== null}
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discard')}
        destructive
        onConfirm={() => {
          if (discarding) dismiss(discarding);
          stopDiscarding();
        }}
        onClose={stopDiscarding}
      />
    </View>
  );
}
