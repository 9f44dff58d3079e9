import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDarkTheme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { classNames } from '@/lib/classNames';

interface ScreenProps extends ViewProps {
  /** Safe areas to pad besides the sides. ScreenHeader covers the top and the tab bar the bottom. */
  edges?: ('top' | 'bottom')[];
  /** For screens whose top is dark in every theme. */
  lightStatusBar?: boolean;
}

export function Screen({
  edges = [],
  lightStatusBar = false,
  className,
  children,
  ...props
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const dark = isDarkTheme(useTheme());
  const focused = useIsFocused();
  return (
    <View
      role="main"
      {...props}
      className={classNames('flex-1 bg-page', className)}
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingTop: edges.includes('top') ? insets.top : 0,
        paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
      }}
    >
      {/* With no top inset, something else lies under the status bar and sets its style. */}
      {focused && insets.top > 0 && <StatusBar style={dark || lightStatusBar ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}
