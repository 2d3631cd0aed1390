import { existsSync } from 'node:fs';

import { type Band, buildGrid, buildRow, buildSpacer, buildStack, type PageWriter } from './page-writer.ts';
import { COLORS, GAP, PAGE, TEXT_STYLES } from './style.ts';
import type { LabeledText, ReportEntry, ReportPhoto, ReportText } from '../report.ts';

const STATUS_WIDTH = 150;
const PHOTO_HEIGHT = 121;
const CHECK_PATH = 'M0.5 6.2 3.2 9 8.5 2.8';
const CROSS_PATH = 'M1 2.5 8 9.5M8 2.5 1 9.5';

export function buildFactBands(writer: PageWriter, facts: LabeledText[]): Band[] {
  return buildGrid(facts, 3, ({ label, value }, frame) =>
    buildStack([
      writer.buildText({ content: label, style: TEXT_STYLES.caption, ...frame }),
      writer.buildText({ content: value || '–', style: TEXT_STYLES.body, ...frame }),
    ]),
  );
}

function buildChecklistBands(writer: PageWriter, checklist: ReportEntry['checklist'] = []): Band[] {
  return buildGrid(checklist, 2, ({ label, passed }, { left, width }) => {
    const mark: Band = {
      height: 0,
      draw: (top) =>
        writer.pdf
          .save()
          .translate(left, top)
          .path(passed ? CHECK_PATH : CROSS_PATH)
          .lineWidth(1.4)
          .stroke(passed ? COLORS.positive : COLORS.critical)
          .restore(),
    };
    const content: ReportText = passed ? label : { text: label, tone: 'critical' };
    return buildRow([
      mark,
      writer.buildText({ content, style: TEXT_STYLES.body, left: left + 15, width: width - 15 }),
    ]);
  });
}

function buildPhotoBands(writer: PageWriter, photos: ReportPhoto[], missingPhotoText: string): Band[] {
  return buildGrid(photos, 3, ({ filePath, caption }, frame) => {
    function drawPhoto(top: number): void {
      writer.pdf.rect(frame.left, top, frame.width, PHOTO_HEIGHT).fill(COLORS.fill);
      if (filePath !== null && existsSync(filePath)) {
        writer.pdf.image(filePath, frame.left, top, {
          fit: [frame.width, PHOTO_HEIGHT],
          align: 'center',
          valign: 'center',
        });
      } else {
        writer
          .buildText({ content: missingPhotoText, style: TEXT_STYLES.caption, align: 'center', ...frame })
          .draw(top + PHOTO_HEIGHT / 2 - 5);
      }
    }
    return buildStack([
      { height: PHOTO_HEIGHT + 3, draw: drawPhoto },
      writer.buildText({ content: caption, style: TEXT_STYLES.caption, ...frame }),
    ]);
  });
}

export function buildEntryBands(writer: PageWriter, entry: ReportEntry, missingPhotoText: string): Band[] {
  const titleWidth = PAGE.contentWidth - STATUS_WIDTH;
  const titleRow = buildRow(
    [
      writer.buildText({ content: entry.title, style: TEXT_STYLES.entryTitle, width: titleWidth }),
      writer.buildText({
        content: entry.status,
        style: TEXT_STYLES.strong,
        left: PAGE.left + titleWidth,
        width: STATUS_WIDTH,
        align: 'right',
      }),
    ],
    3,
  );
  const paragraphs = entry.description.split('\n').filter(Boolean);

  return [
    buildStack([buildSpacer(GAP), titleRow, ...buildFactBands(writer, entry.facts)]),
    ...paragraphs.map((content) => buildRow([writer.buildText({ content, style: TEXT_STYLES.body })], 3)),
    ...buildChecklistBands(writer, entry.checklist),
    ...buildPhotoBands(writer, entry.photos ?? [], missingPhotoText),
    buildStack([buildSpacer(GAP), writer.buildRule()]),
  ];
}
