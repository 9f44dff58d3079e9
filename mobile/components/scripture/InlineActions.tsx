import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Platform, Text as Span } from 'react-native';

interface ReferenceLinkProps {
  className: string;
  fontSize: number;
  children: string;
  onPress: () => void;
}

const IN_BROWSER = Platform.OS === 'web';

/** Above this font size, a long reference is wider than a phone and has to wrap. */
const MAX_UNBROKEN_FONT_SIZE = 22;

/** Joins "1 John 4:8" with no-break spaces. A list of references still wraps at its punctuation. */
const preventLineBreaks = (reference: string) =>
  reference.replace(/([\w.]) (?=\d)|(\d) /g, '$1$2\u00a0');

/** Not a button, because a browser would break the line between a button and its opening bracket. */
export function ReferenceLink({ className, fontSize, children, onPress }: ReferenceLinkProps) {
  const fitsOneLine = fontSize * PixelRatio.getFontScale() <= MAX_UNBROKEN_FONT_SIZE;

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
      {fitsOneLine ? preventLineBreaks(children) : children}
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
