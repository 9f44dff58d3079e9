import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesProvider } from '@/components/account/ServicesProvider';
import { LibraryProvider } from '@/components/sync/LibraryProvider';
import { InterfaceProvider } from './InterfaceProvider';
import { RootStack } from './RootStack';

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <ServicesProvider>
        <LibraryProvider>
          <InterfaceProvider>
            <RootStack />
          </InterfaceProvider>
        </LibraryProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
