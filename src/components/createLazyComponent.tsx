import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

/**
 * A component that is imported when first rendered. React.lazy would hold
 * its fallback for at least 300 ms, and would not load again after a failure.
 */
export function createLazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = null,
): ComponentType<Props> {
  let loadedComponent: ComponentType<Props> | null = null;

  return function LazyComponent(props: Props) {
    const [Component, setComponent] = useState(() => loadedComponent);
    const [loadError, setLoadError] = useState<unknown>(null);
    useEffect(() => {
      load().then(component => {
        loadedComponent = component;
        setComponent(() => component);
      }, setLoadError);
    }, []);

    if (loadError) {
      throw loadError;
    }
    return Component ? <Component {...props} /> : fallback;
  };
}
