import type { SermonSummary } from '@tertius/core/schemas';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, IconButton, Text } from '@/components/ui';
import { useSermonActions } from '@/hooks/sermons/useSermonActions';
import { daysToRestore } from '@/lib/sermons/filters';
import { updatedLabel } from '@/lib/sermons/updatedLabel';
import { SermonDetails } from './SermonDetails';
import { SwipeCard } from './SwipeCard';

const STATUS_TONES = { drafting: 'warning', ready: 'success', archived: 'neutral' } as const;

interface SermonRowProps {
  sermon: SermonSummary;
  /** Opens a group of search results. */
  caption?: string;
  excerptFor?: string;
  onMenu: (sermon: SermonSummary) => void;
  onDelete: (sermon: SermonSummary) => void;
}

export const SermonRow = memo(function SermonRow({
  sermon,
  caption,
  excerptFor,
  onMenu,
  onDelete,
}: SermonRowProps) {
  const { t } = useTranslation('sermons');
  const actions = useSermonActions();
  const { title, status, deletedAt } = sermon;

  return (
    <Column className="gap-2 px-5 pb-4">
      {caption && <Text variant="caption">{caption}</Text>}
      {deletedAt === null ? (
        <SwipeCard
          onPress={() => actions.open(sermon)}
          onLongPress={() => onMenu(sermon)}
          onDelete={() => onDelete(sermon)}
          corner={
            <IconButton
              icon={Ellipsis}
              color="muted"
              label={t('card.menu', { title })}
              onPress={() => onMenu(sermon)}
            />
          }
        >
          <SermonDetails
            sermon={sermon}
            excerptFor={excerptFor}
            note={updatedLabel(sermon.updatedAt)}
          >
            <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
          </SermonDetails>
        </SwipeCard>
      ) : (
        <Card>
          <SermonDetails
            sermon={sermon}
            excerptFor={excerptFor}
            note={t('card.daysLeft', { count: daysToRestore(deletedAt) })}
          >
            <Button
              size="sm"
              variant="tinted"
              icon={RotateCcw}
              label={t('card.restore')}
              aria-label={t('card.restoreNamed', { title })}
              onPress={() => actions.restore(sermon)}
            />
          </SermonDetails>
        </Card>
      )}
    </Column>
  );
});
