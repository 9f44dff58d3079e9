import type { LucideIcon } from 'lucide-react-native';
import type { PressableProps } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';

/** A quiet button under a message. */
export function ReplyAction({
  icon,
  label,
  ...props
}: { icon: LucideIcon; label: string } & Pick<PressableProps, 'onPress' | 'disabled'>) {
  return (
    <Tappable {...props} className="flex-row items-center gap-1.5 rounded-xl px-2.5">
      <Icon as={icon} size={16} color="muted" />
      <Text className="text-[13px] font-semibold leading-5 text-muted">{label}</Text>
    </Tappable>
  );
}
