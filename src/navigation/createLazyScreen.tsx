import { useEffect, useState, type ComponentType } from 'react';
import { LoadingScreen } from '../screens/auth/LoadingScreen';
import type { Route } from './AreaRoutes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/**
 * A screen that is imported when first shown, inside its own error boundary. React.lazy would
 * hold its fallback for at least 300 ms, and would not load again after a failure.
 */
export function createLazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loadedScreen: ComponentType<Props> | null = null;

  function ScreenLoader(props: Props) {
    const [LoadedScreen, setLoadedScreen] = useState(() => loadedScreen);
    const [loadError, setLoadError] = useState<unknown>(null);
    useEffect(() => {
      load().then(screen => {
        loadedScreen = screen;
        setLoadedScreen(() => screen);
      }, setLoadError);
    }, []);

    if (loadError) {
      throw loadError;
    }
    return LoadedScreen ? <LoadedScreen {...props} /> : <LoadingScreen />;
  }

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
