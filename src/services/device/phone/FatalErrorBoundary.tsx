import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

function reportFatalError(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, true);
}

/**
 * React Native turns a render error that no boundary catches into a native
 * exception, message included, without calling the global error handler. This
 * outermost boundary sends it through that handler, which redacts it.
 */
export function FatalErrorBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary fallback={null} onError={reportFatalError}>
      {children}
    </ErrorBoundary>
  );
}
