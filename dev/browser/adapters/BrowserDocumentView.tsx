import type { CSSProperties } from 'react';
import type { DocumentViewProps } from '../../../src/services/DocumentView';

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', border: 0 };

export function BrowserDocumentView({
  html,
  accessibilityLabel,
}: DocumentViewProps) {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={FRAME_STYLE}
    />
  );
}
