import { PASSWORD } from '@tertius/core/schemas';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, IconButton } from '@/components/ui';

type FieldProps = ComponentProps<typeof Field>;

/** A text field of the form in the nearest FormProvider. */
export function FormField({ name, ...props }: FieldProps & { name: string }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <Field
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function EmailField(props: Partial<FieldProps>) {
  const { t } = useTranslation('account');
  // Password managers pair a password with the field marked "username".
  return (
    <FormField
      name="email"
      label={t('email')}
      inputMode="email"
      autoComplete="username"
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Partial<FieldProps> & { isNew: boolean }) {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  return (
    <FormField
      name="password"
      label={t('password')}
      hint={isNew ? t('passwordHint', { min: PASSWORD.min }) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          color="muted"
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
