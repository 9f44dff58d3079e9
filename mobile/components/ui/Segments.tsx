import { View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentsProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={classNames('flex-row flex-wrap rounded-[14px] bg-fill p-0.5', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={classNames(
              'max-w-full grow items-center justify-center rounded-xl px-3 py-1',
              chosen && 'bg-primary',
            )}
          >
            <Text
              className={classNames(
                'text-center text-sm font-semibold',
                chosen && 'text-on-primary',
              )}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
