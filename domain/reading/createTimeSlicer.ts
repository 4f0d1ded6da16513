/** A yield costs up to a frame in React Native, so much shorter slices would mostly wait. */
const SLICE_MS = 40;

/** Returns a function for long work to await often. It lets touches and renders run once a slice is used up. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartedAt = Date.now();
  return async () => {
    if (Date.now() - sliceStartedAt >= SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartedAt = Date.now();
    }
  };
}
