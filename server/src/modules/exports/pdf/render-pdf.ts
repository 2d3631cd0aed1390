import { createProcessRunner, getSiblingScriptUrl } from '../../../child-process.ts';
import type { Report } from '../report.ts';

/** Returns the PDF as a stream. */
export const renderPdf = createProcessRunner<Report>({
  scriptUrl: getSiblingScriptUrl(import.meta.url, 'render-process'),
  maxProcessCount: 4,
  idleTimeoutMs: 60_000,
});
