import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';
import { haptics } from '@/lib/haptics';
import { messageOf } from '@/services/api';

/** A form checked by the server's own schema. A failed call keeps what was typed, and says why. */
export function useAccountForm<Values extends FieldValues>(
  schema: ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Values) => Promise<void>,
) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  function fail(failure: unknown) {
    haptics.error();
    form.setError('root', { message: messageOf(failure) });
  }

  function submit() {
    if (!isSubmitting) void form.handleSubmit((values) => send(values).catch(fail))();
  }

  return { form, submit, fail, sending: isSubmitting, failure: errors.root?.message };
}
