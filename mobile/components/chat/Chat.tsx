import { useDeferredValue, useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { Composer } from './Composer';
import { Starters, type Starter } from './Starters';
import { Thread, type ThreadProps } from './Thread';

interface ChatProps extends ThreadProps {
  inputLabel: string;
  placeholder: string;
  /** Offered until the preacher has written something in this thread. */
  starters: Starter[];
}

/** A thread over its composer. The screen wraps it in a KeyboardAvoider. */
export function Chat({ inputLabel, placeholder, starters, children, ...thread }: ChatProps) {
  const { conversation } = thread;
  const input = useRef<TextInput>(null);
  const idle = !conversation.busy;
  const fresh = conversation.turns.every(({ words }) => words === null);

  function fillComposer(words: string) {
    conversation.fill(words);
    input.current?.focus();
  }

  const threadElement = !conversation.loading && (
    <Thread {...thread}>
      {idle && children}
      {idle && fresh && starters.length > 0 && (
        <Starters
          starters={starters}
          compact={conversation.turns.length > 0}
          onPick={fillComposer}
        />
      )}
    </Thread>
  );
  // Send and Stop update the composer and the caption first. Once mounted, the thread re-renders at
  // a lower priority.
  const deferredThread = useDeferredValue(threadElement) || threadElement;

  return (
    <>
      <View className="flex-1">{deferredThread}</View>
      <Composer
        ref={input}
        conversation={conversation}
        label={inputLabel}
        placeholder={placeholder}
      />
    </>
  );
}
