import {
  forgotPasswordRequestSchema,
  RESET_CODE,
  resetPasswordRequestSchema,
} from '@tertius/core/schemas';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Problem } from '@/components/ui';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useServices } from '@/hooks/useServices';
import { goBack } from '@/lib/goBack';
import { useTypedEmail } from './AuthLayout';
import { AuthPage } from './AuthPage';
import { EmailField, FormField, PasswordField } from './fields';
import { SubmitButton } from './SubmitButton';

export function ForgotPasswordScreen() {
  const { t } = useTranslation('account');
  const { email } = useTypedEmail();
  const [sent, setSent] = useState(false);
  return (
    <AuthPage
      title={t(sent ? 'reset.title' : 'forgot.title')}
      subtitle={
        sent ? t('reset.subtitle', { email, minutes: RESET_CODE.minutes }) : t('forgot.subtitle')
      }
      links={
        <>
          <Button
            variant="ghost"
            size="sm"
            label={t('forgot.back')}
            onPress={() => goBack('/sign-in')}
          />
          {sent && (
            <Button
              variant="ghost"
              size="sm"
              label={t('reset.again')}
              onPress={() => setSent(false)}
            />
          )}
        </>
      }
    >
      {sent ? <NewPasswordForm /> : <AddressForm onSent={() => setSent(true)} />}
    </AuthPage>
  );
}

function AddressForm({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation('account');
  const { accounts } = useServices();
  const { email, setEmail } = useTypedEmail();
  const { form, submit, sending, failure } = useAccountForm(
    forgotPasswordRequestSchema,
    { email },
    async (typed) => {
      await accounts.requestReset(typed.email);
      setEmail(typed.email);
      onSent();
    },
  );
  return (
    <FormProvider {...form}>
      <EmailField enterKeyHint="send" onSubmitEditing={submit} />
      {failure ? <Problem message={failure} /> : null}
      <SubmitButton label={t('forgot.submit')} loading={sending} onPress={submit} />
    </FormProvider>
  );
}

function NewPasswordForm() {
  const { t } = useTranslation('account');
  const { accounts, session } = useServices();
  const { email } = useTypedEmail();
  const { form, submit, sending, failure } = useAccountForm(
    resetPasswordRequestSchema,
    { email, code: '', password: '' },
    async (request) => session.start(await accounts.resetPassword(request)),
  );
  return (
    <FormProvider {...form}>
      <FormField
        name="code"
        label={t('reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField isNew label={t('reset.password')} onSubmitEditing={submit} />
      {failure ? <Problem message={failure} /> : null}
      <SubmitButton label={t('reset.submit')} loading={sending} onPress={submit} />
    </FormProvider>
  );
}
