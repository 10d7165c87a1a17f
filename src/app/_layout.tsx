import { AppFrame } from '@/components/shell/AppFrame';
import { RootStack } from '@/components/shell/RootStack';
import { StartupGate } from '@/components/shell/StartupGate';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  return (
    <StartupGate>
      <AppFrame>
        <RootStack />
      </AppFrame>
    </StartupGate>
  );
}
