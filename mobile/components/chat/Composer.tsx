import { LIMITS } from '@tertius/core/schemas';
import { countCharacters } from '@tertius/core/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useDeferredValue, useEffect, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Column, IconButton, Tappable, Text, TextArea } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useUnsentText, type Conversation } from '@/hooks/assistant';
import { classNames } from '@/lib/classNames';
import { isSendKey } from '@/lib/isSendKey';
import { AssistantNotice } from './AssistantNotice';

const DOUBLE_TAP_MS = 300;
const COUNT_FROM = LIMITS.message * 0.9;

interface ComposerProps {
  conversation: Conversation;
  label: string;
  placeholder: string;
  ref: Ref<TextInput>;
}

function Note({ used }: { used: number }) {
  const { t } = useTranslation(['chat', 'common']);
  const limit = LIMITS.message;
  if (used > limit) {
    return (
      <Text role="alert" className="text-center text-xs font-medium text-danger">
        {t('tooLong', { limit, count: used - limit })}
      </Text>
    );
  }
  return (
    <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} className="text-center text-xs text-muted">
      {used >= COUNT_FROM ? t('common:counter', { used, limit }) : t('disclaimer')}
    </Text>
  );
}

/** It takes the place of Send, so it sits out the second half of a double tap. */
function StopButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('chat');
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Tappable
      disabled={!ready}
      onPress={onPress}
      className="flex-row items-center gap-2 rounded-full bg-ink px-4 opacity-100"
    >
      <View className="h-3 w-3 rounded-[3px] bg-card" />
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} className="text-sm font-semibold text-card">
        {t('stop')}
      </Text>
    </Tappable>
  );
}

export function Composer({ conversation, label, placeholder, ref }: ComposerProps) {
  const { t } = useTranslation('chat');
  const { key, busy, blocked, refusal, sendTyped, stop } = conversation;
  const [text, setText] = useUnsentText(key);
  const used = countCharacters(text);
  const tooLong = used > LIMITS.message;
  const offline = blocked === 'offline';
  const showsNotice = useDeferredValue(!busy);
  const canSend = text.trim() !== '' && !tooLong && !offline;

  return (
    <View className="border-t border-line bg-card">
      <Column className="gap-2 px-4 pb-2 pt-3">
        {showsNotice && <AssistantNotice blocked={blocked} error={refusal} />}
        <View
          className={classNames(
            'flex-row items-end gap-1 rounded-[28px] border bg-page p-1',
            tooLong ? 'border-danger' : 'border-line web:focus-within:border-muted',
          )}
        >
          <TextArea
            ref={ref}
            aria-label={label}
            aria-disabled={offline}
            editable={!offline}
            placeholder={placeholder}
            value={text}
            onChangeText={setText}
            onKeyPress={(event) => {
              if (!isSendKey(event)) return;
              event.preventDefault();
              if (canSend) sendTyped();
            }}
            className={classNames(
              'max-h-[140px] min-h-11 min-w-0 flex-1 py-2.5 pl-3.5 pr-1',
              offline && 'opacity-60',
            )}
          />
          {busy ? (
            <StopButton onPress={stop} />
          ) : (
            <IconButton
              icon={ArrowUp}
              variant="ink"
              label={t('send')}
              disabled={!canSend}
              onPress={sendTyped}
            />
          )}
        </View>
        <Note used={used} />
      </Column>
    </View>
  );
}
