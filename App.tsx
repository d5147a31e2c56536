import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, ToastHost } from './src/components/shared';
import { translator } from './src/copy';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Ports } from './src/ports';
import { setPorts } from './src/services/core/ports';
import { queryClient } from './src/services/core/queries';
import { palette } from './src/theme';

export function App({ ports }: { ports: Ports }) {
  setPorts(ports);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={translator}>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary>
              <AppNavigation />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Opaque, because the native splash stays behind the app and would show between two stacks.
  root: { flex: 1, backgroundColor: palette.page },
});
