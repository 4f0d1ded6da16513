import type { ComponentType } from 'react';
import { createLazyComponent } from '../components/createLazyComponent';
import { LoadingScreen } from '../screens/auth/LoadingScreen';
import type { Route } from './AreaRoutes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** A screen that is imported when first shown, inside its own error boundary. */
export function createLazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const ScreenLoader = createLazyComponent(load, <LoadingScreen />);
  return function LazyScreen(props: Props) {
    return (
      <ScreenErrorBoundary>
        <ScreenLoader {...props} />
      </ScreenErrorBoundary>
    );
  };
}

export function createLazyScreens(routes: Record<string, Route<object>>) {
  return new Map(
    Object.entries(routes).map(([name, { load }]) => [
      name,
      createLazyScreen(load),
    ]),
  );
}
