import { createLazyComponent } from '../components/createLazyComponent';
import { useHasBeenIdle } from '../hooks/useHasBeenIdle';
import { usePreferencesSync } from '../hooks/usePreferences';

const BadgeCounts = createLazyComponent(() =>
  import('./BadgeCounts').then(module => module.BadgeCounts),
);
const OfflinePrefetch = createLazyComponent(() =>
  import('./OfflinePrefetch').then(module => module.OfflinePrefetch),
);

function PreferencesSync() {
  usePreferencesSync();
  return null;
}

/** The queries that no screen waits for. They start after the first screen has rendered. */
export function BackgroundQueries() {
  return (
    useHasBeenIdle() && (
      <>
        <PreferencesSync />
        <BadgeCounts />
        <OfflinePrefetch />
      </>
    )
  );
}
