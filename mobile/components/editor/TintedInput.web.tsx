import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Text, TextArea } from '@/components/ui';
import { classNames } from '@/lib/classNames';

/** A browser's field has one colour, so it is clear and lies over a coloured copy of its text. */
export function TintedInput({ children, className, ...props }: ComponentProps<typeof TextArea>) {
  return (
    <View>
      <div inert aria-hidden>
        <Text className={classNames('block text-ink', className)}>
          {children}
          {'\n'}
        </Text>
      </div>
      <TextArea
        {...props}
        className={classNames(
          className,
          'absolute min-h-full w-full overflow-hidden text-transparent caret-ink selection:bg-primary/25',
        )}
      />
    </View>
  );
}
