import { getDocument, GlobalWorkerOptions, type PDFPageProxy } from 'pdfjs-dist';

import { MAX_DOCUMENT_ZOOM, type PdfViewProps } from '@/src/services/pdf-view';

const ZOOM_FACTOR = 3;
const MAX_CANVAS_WIDTH = 6000;

GlobalWorkerOptions.workerPort = new Worker(new URL('./pdf-worker', window.location.href));

/** Draws on a new canvas, so that the previous one stays visible meanwhile. */
async function drawPage(page: PDFPageProxy, pageElement: HTMLElement): Promise<void> {
  const { clientWidth } = pageElement;
  const canvas = document.createElement('canvas');
  canvas.width = Math.min(clientWidth * Math.max(window.devicePixelRatio, 2), MAX_CANVAS_WIDTH);
  const viewport = page.getViewport({ scale: canvas.width / page.getViewport({ scale: 1 }).width });
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%';
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) {
    throw new Error(`Cannot create a canvas of ${canvas.width} × ${canvas.height} pixels`);
  }
  await page.render({ canvasContext, viewport }).promise;
  if (pageElement.clientWidth === clientWidth) {
    pageElement.replaceChildren(canvas);
  }
}

function createPageElement(page: PDFPageProxy): HTMLElement {
  const { width, height } = page.getViewport({ scale: 1 });
  const pageElement = document.createElement('div');
  pageElement.style.cssText = `width: calc(var(--zoom, 1) * 100%); aspect-ratio: ${width / height}; margin-bottom: 10px; background: white`;
  return pageElement;
}

/** Zooms in around the pointer, and back out after the last step. */
function stepZoom(container: HTMLElement, { clientX, clientY }: MouseEvent): void {
  const zoom = Number(container.style.getPropertyValue('--zoom') || 1);
  const nextZoom = zoom === MAX_DOCUMENT_ZOOM ? 1 : Math.min(zoom * ZOOM_FACTOR, MAX_DOCUMENT_ZOOM);
  const { left, top } = container.getBoundingClientRect();
  const offsetX = clientX - left;
  const offsetY = clientY - top;
  const scrollLeft = ((container.scrollLeft + offsetX) * nextZoom) / zoom - offsetX;
  const scrollTop = ((container.scrollTop + offsetY) * nextZoom) / zoom - offsetY;
  container.style.setProperty('--zoom', String(nextZoom));
  container.scrollTo(scrollLeft, scrollTop);
}

function showPages(
  container: HTMLElement,
  pages: PDFPageProxy[],
  { onPositionChange, onFailure }: PdfViewProps,
): void {
  const pageViews = pages.map((page) => ({ page, element: createPageElement(page), drawnWidth: 0 }));

  function updateVisiblePages(): void {
    const { scrollTop, clientHeight } = container;
    const visibleViews = pageViews.filter(
      ({ element }) =>
        element.offsetTop <= scrollTop + clientHeight &&
        element.offsetTop + element.offsetHeight >= scrollTop,
    );
    for (const view of visibleViews.filter(({ element, drawnWidth }) => element.clientWidth !== drawnWidth)) {
      view.drawnWidth = view.element.clientWidth;
      drawPage(view.page, view.element).catch(() => onFailure('unreadable'));
    }
    const centerView = visibleViews.findLast(
      ({ element }) => element.offsetTop <= scrollTop + clientHeight / 2,
    );
    onPositionChange({ pageNumber: centerView?.page.pageNumber ?? 1, pageCount: pages.length });
  }

  container.replaceChildren(...pageViews.map(({ element }) => element));
  container.onscroll = updateVisiblePages;
  container.ondblclick = (event) => {
    stepZoom(container, event);
    updateVisiblePages();
  };
  updateVisiblePages();
}

/** Fills the scrolling `container` with the pages of a PDF. `signal` releases the file. */
export async function renderPdf(
  container: HTMLElement,
  props: PdfViewProps,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  const loadingTask = getDocument({ url: props.uri, isEvalSupported: false });
  signal.addEventListener('abort', () => void loadingTask.destroy());
  const pdf = await loadingTask.promise;
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
  showPages(container, pages, props);
}
