export type PdfPosition = { pageNumber: number; pageCount: number };

export type PdfFailure = 'passwordProtected' | 'unreadable';

/** A vertically scrolling, zoomable PDF that fills its parent. */
export type PdfViewProps = {
  /** A URI from `FileStorage`. */
  uri: string;
  /** Also called once the file has loaded. */
  onPositionChange: (position: PdfPosition) => void;
  onFailure: (failure: PdfFailure) => void;
};

/** Relative to the fitted page. It makes the lettering of an A0 plan legible on a phone. */
export const MAX_DOCUMENT_ZOOM = 20;
