import type { ComponentType } from 'react';

export interface DocumentViewProps {
  /**
   * A complete HTML document. Images must have `data:` or network URLs, as the
   * view has no access to local files. Scripts and navigation are blocked.
   */
  html: string;
  accessibilityLabel: string;
}

/** Fills its parent, and supports scrolling and pinch zoom. */
export type DocumentView = ComponentType<DocumentViewProps>;
