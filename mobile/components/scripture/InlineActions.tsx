import { useTranslation } from 'react-i18next';
import { Platform, Text as Span, type TextProps } from 'react-native';

// Inside a sentence, TalkBack reaches only links, and a browser gives the keyboard only to buttons.
const ROLE = Platform.OS === 'web' ? 'button' : 'link';

export function ReferenceLink({ className, ...props }: TextProps) {
  return <Span role={ROLE} {...props} className={`text-primary-strong underline ${className}`} />;
}

interface VerifyMarkerProps {
  /** The citation as it was written. */
  reference: string;
  fontSize: number;
  onPress: () => void;
}

export function VerifyMarker({ reference, fontSize, onPress }: VerifyMarkerProps) {
  const { t } = useTranslation('scripture');
  return (
    <>
      {' '}
      <Span
        role={ROLE}
        aria-label={t('verifyReference', { reference })}
        onPress={onPress}
        className="rounded-md bg-amber font-semibold not-italic text-on-gold web:leading-normal"
        style={{ fontFamily: 'System', fontSize: Math.max(13, fontSize * 0.75) }}
      >
        {`\u00a0\u00a0${t('verify')}\u00a0\u00a0`}
      </Span>
    </>
  );
}
