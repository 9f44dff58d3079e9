import { MESSAGES, type ErrorBody } from '@tertius/core/schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { useRequestsLeft, type Blocked } from '@/hooks/assistant';

const FEW_LEFT = 5;
const ICONS = { warning: Moon, danger: CircleAlert };

export function Alert({ tone, message }: { tone: keyof typeof ICONS; message: string }) {
  const { surface, text, color } = TONES[tone];
  return (
    <View role="alert" className={`flex-row items-center gap-2.5 rounded-2xl px-4 py-3 ${surface}`}>
      <Icon as={ICONS[tone]} size={18} color={color} />
      <Text className={`shrink text-sm font-medium ${text}`}>{message}</Text>
    </View>
  );
}

/** Why the assistant can't be asked, or that it soon can't. Being offline has its own banner. */
export function AssistantNotice({ blocked, error }: { blocked: Blocked; error: ErrorBody | null }) {
  const { t } = useTranslation('chat');
  const left = useRequestsLeft();
  const failure = error && error.message !== MESSAGES.dailyLimit ? error : null;
  const atLimit = blocked === 'limit' || error !== failure;
  return (
    <>
      {failure && <Alert tone="danger" message={failure.message} />}
      {atLimit && <Alert tone="warning" message={MESSAGES.dailyLimit} />}
      {!blocked && !error && left <= FEW_LEFT && (
        <Text className="text-center text-[13px] font-medium leading-5 text-warning">
          {t('requestsLeft', { count: left })}
        </Text>
      )}
    </>
  );
}
