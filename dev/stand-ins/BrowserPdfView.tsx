import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from '@/src/services/pdf-view';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  scrollbarWidth: 'none',
  userSelect: 'none',
  touchAction: 'pan-x pan-y',
};

/** Draws the pages with pdf.js. A double click zooms, as a double tap does on a phone. */
export function BrowserPdfView(props: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  const showPdf = useEffectEvent(async (container: HTMLElement, signal: AbortSignal) => {
    // pdf.js is large, so it loads with the first PDF.
    const { renderPdf } = await import('./pdf-renderer');
    await renderPdf(container, props, signal).catch((error: Error) => {
      if (!signal.aborted) {
        props.onFailure(error.name === 'PasswordException' ? 'passwordProtected' : 'unreadable');
      }
    });
  });

  useEffect(() => {
    const abortController = new AbortController();
    if (containerRef.current) {
      void showPdf(containerRef.current, abortController.signal);
    }
    return () => abortController.abort();
  }, [props.uri]);

  return (
    <div ref={containerRef} data-testid="pdf-view" title="Double-click to zoom" style={CONTAINER_STYLE} />
  );
}
