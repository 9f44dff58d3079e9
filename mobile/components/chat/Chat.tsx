import { useDeferredValue, useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { KeyboardAvoider } from '@/components/ui';
import { Composer } from './Composer';
import { Starters, type Starter } from './Starters';
import { Thread, type ThreadProps } from './Thread';

interface ChatProps extends ThreadProps {
  inputLabel: string;
  placeholder: string;
  /** Offered until the preacher has written something in this thread. */
  starters: Starter[];
}

/** A thread over its composer. */
export function Chat({ inputLabel, placeholder, starters, children, ...thread }: ChatProps) {
  const { conversation } = thread;
  const input = useRef<TextInput>(null);
  const idle = useDeferredValue(!conversation.busy) && !conversation.busy;
  const fresh = conversation.turns.every(({ words }) => words === null);

  function pick(words: string) {
    conversation.fill(words);
    input.current?.focus();
  }

  return (
    <KeyboardAvoider>
      {conversation.loading ? (
        <View className="flex-1" />
      ) : (
        <Thread {...thread}>
          {idle && children}
          {idle && fresh && starters.length > 0 && (
            <Starters starters={starters} compact={conversation.turns.length > 0} onPick={pick} />
          )}
        </Thread>
      )}
      <Composer
        ref={input}
        conversation={conversation}
        label={inputLabel}
        placeholder={placeholder}
      />
    </KeyboardAvoider>
  );
}
