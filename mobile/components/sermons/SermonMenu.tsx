import type { SermonSummary } from '@tertius/core/schemas';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/ui';
import { useSermonActions } from '@/hooks/sermons/useSermonActions';

interface SermonMenuProps {
  sermon: SermonSummary;
  onDelete: (sermon: SermonSummary) => void;
  onClosed: () => void;
}

export function SermonMenu({ sermon, onDelete, onClosed }: SermonMenuProps) {
  const { t } = useTranslation('sermons');
  const actions = useSermonActions();
  const [open, setOpen] = useState(true);
  const { id, status } = sermon;

  const items: (MenuItem | false)[] = [
    status !== 'drafting' && {
      label: t('menu.preach'),
      icon: Play,
      onPress: () => router.navigate(`/sermon/${id}/preach`),
    },
    {
      label: t('menu.chat'),
      icon: MessageCircle,
      onPress: () => router.navigate(`/sermon/${id}/chat`),
    },
    { label: t('menu.duplicate'), icon: Copy, onPress: () => actions.duplicate(sermon) },
    status === 'ready' && {
      label: t('menu.archive'),
      icon: Archive,
      onPress: () => actions.setArchived(sermon, true),
    },
    status === 'archived' && {
      label: t('menu.unarchive'),
      icon: ArchiveRestore,
      onPress: () => actions.setArchived(sermon, false),
    },
    { label: t('menu.delete'), icon: Trash, destructive: true, onPress: () => onDelete(sermon) },
  ];

  return (
    <MenuSheet
      open={open}
      title={sermon.title}
      items={items.filter((item) => item !== false)}
      onClose={() => setOpen(false)}
      onClosed={onClosed}
    />
  );
}
