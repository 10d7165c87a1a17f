import type { ErrorBoundaryProps } from 'expo-router';

import { ThemeProvider } from '@/theme/ThemeProvider';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

/** Replaces the whole app after a render error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="warning-outline"
            title="Something went wrong"
            message="Tillsight could not show this screen. Your store’s records are not affected."
            action={{ label: 'Try again', onPress: retry }}
          />
        </ScrollContent>
      </Screen>
    </ThemeProvider>
  );
}
