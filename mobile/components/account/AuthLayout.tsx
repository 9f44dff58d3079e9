import { Stack } from 'expo-router';
import { createContext, use, useState } from 'react';

interface TypedEmail {
  email: string;
  setEmail: (email: string) => void;
}

const TypedEmailContext = createContext<TypedEmail>({ email: '', setEmail: () => undefined });

/** Carries the address between these screens, and keeps it out of the browser's history. */
export const useTypedEmail = () => use(TypedEmailContext);

export function AuthLayout() {
  const [email, setEmail] = useState('');
  return (
    <TypedEmailContext value={{ email, setEmail }}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="forgot-password" />
      </Stack>
    </TypedEmailContext>
  );
}
