import type { Locale } from '../../rules/enums.ts';

// A report is plain data. The server process builds it, and a child process renders it.

export type Tone = 'positive' | 'caution' | 'critical';
export type ReportText = string | { text: string; tone?: Tone };
export type LabeledText = { label: string; value: ReportText };
export type ReportTable = { columns: { title: string; weight: number }[]; rows: ReportText[][] };

/** `filePath` names a JPEG, and is null while the photo has not been uploaded. */
export type ReportPhoto = { filePath: string | null; caption: string };

/** One measure, inspection or ticket. */
export type ReportEntry = {
  title: string;
  status: ReportText;
  facts: LabeledText[];
  description: string;
  checklist?: { label: string; passed: boolean }[];
  photos?: ReportPhoto[];
};

export type ReportBlock =
  | { type: 'heading'; title: string; detail?: string }
  | { type: 'note'; text: string }
  | { type: 'figures' | 'facts'; items: LabeledText[] }
  | ({ type: 'table' } & ReportTable)
  | ({ type: 'entry' } & ReportEntry);

export type Report = {
  locale: Locale;
  overline: string;
  title: string;
  subtitle: string;
  footer: string;
  /** Contains `{page}` and `{total}`. */
  pageNumberTemplate: string;
  missingPhotoText: string;
  blocks: ReportBlock[];
};
