import { createProcessRunner, getSiblingScriptUrl } from '../../../child-process.ts';
import type { Report } from '../report.ts';

/** Returns the PDF as a stream. The timeout also covers a slow download. */
export const renderPdf = createProcessRunner<Report>({
  scriptUrl: getSiblingScriptUrl(import.meta.url, 'render-process'),
  maxProcessCount: 4,
  timeoutMs: 30 * 60_000,
});
