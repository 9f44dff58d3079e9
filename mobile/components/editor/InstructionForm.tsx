import { LIMITS } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Pill } from '@/components/ui';

const IDEAS = ['shorter', 'plainer', 'warmer', 'closer'] as const;

interface InstructionFormProps {
  value: string;
  error: string | undefined;
  onChange: (instruction: string) => void;
}

export function InstructionForm({ value, error, onChange }: InstructionFormProps) {
  const { t } = useTranslation('editor');
  const add = (idea: string) => onChange(`${value.trim()} ${idea}.`.trim());
  return (
    <>
      <Field
        multiline
        label={t('revise.instruction')}
        placeholder={t('revise.placeholder')}
        limit={LIMITS.message}
        value={value}
        error={error}
        onChangeText={onChange}
        inputClassName="max-h-48 min-h-20"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {IDEAS.map((key) => t(`revise.ideas.${key}`)).map((idea) => (
          <Pill key={idea} label={idea} onPress={() => add(idea)} />
        ))}
      </View>
    </>
  );
}
