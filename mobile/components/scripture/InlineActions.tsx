import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text as Span } from 'react-native';

interface ReferenceLinkProps {
  className: string;
  children: string;
  onPress: () => void;
}

const IN_BROWSER = Platform.OS === 'web';

/** Not a button, because a browser would break the line between a button and its opening bracket. */
export function ReferenceLink({ className, children, onPress }: ReferenceLinkProps) {
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    onPress();
  }
  return (
    <Span
      role="link"
      onPress={onPress}
      {...(IN_BROWSER && { onKeyDown })}
      className={`text-primary-strong underline ${className}`}
    >
      {children}
    </Span>
  );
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
        // Inside a sentence, TalkBack reaches only links.
        role={IN_BROWSER ? 'button' : 'link'}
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
