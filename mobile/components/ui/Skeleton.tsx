import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classNames } from '@/lib/classNames';

const WIDTHS = ['w-3/4', 'w-full', 'w-1/2', 'w-11/12', 'w-2/3'];

/** Grey bars that stand where text is about to appear. */
export function Skeleton({ lines = 3, className }: { lines?: number; className?: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className={classNames('gap-3', className)}
    >
      {Array.from({ length: lines }, (_, line) => (
        <View
          key={line}
          className={classNames('h-3.5 rounded-md bg-line', WIDTHS[line % WIDTHS.length])}
        />
      ))}
    </View>
  );
}
