import { LIMITS, type Brief } from '@tertius/core/schemas';
import { useController } from 'react-hook-form';
import { Field } from '@/components/ui';

interface NoteFieldProps {
  name: 'audienceNote' | 'notes';
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  inputClassName?: string;
}

export function NoteField({ name, ...props }: NoteFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Brief, typeof name>({ name });
  return (
    <Field
      {...props}
      multiline
      ref={ref}
      limit={LIMITS[name]}
      error={error?.message}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
