import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Button, ThemeScope } from '@/components/ui';
import { GRADIENTS } from '@/constants/theme';

interface SubmitButtonProps {
  label: string;
  loading: boolean;
  onPress: () => void;
}

/** White on indigo in both themes. */
export function SubmitButton(props: SubmitButtonProps) {
  return (
    <ThemeScope theme="light" className="rounded-2xl">
      <LinearGradient
        colors={GRADIENTS.signInButton}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[StyleSheet.absoluteFill, { borderRadius: 16 }]}
      />
      <Button {...props} size="lg" className="bg-transparent" />
    </ThemeScope>
  );
}
