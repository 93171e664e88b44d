import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GoBackContext } from '@/components/layout/go-back';
import { goBack } from '@/navigation/navigate';
import { Crashed } from '@/screens/Crashed';
import { AppFrame } from './AppFrame';

/** A browser reports its safe area only after the first frame, which would otherwise be empty. */
const NO_INSETS = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

/** The app once it has started. */
export function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
      <ErrorBoundary FallbackComponent={Crashed}>
        <GoBackContext value={goBack}>
          <AppFrame />
        </GoBackContext>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
