import { type Band, buildGrid, buildRow, buildSpacer, buildStack, type PageWriter } from './page-writer.ts';
import { COLORS, GAP, PAGE, TEXT_STYLES, type TextStyle } from './style.ts';
import type { LabeledText, Report, ReportTable, ReportText } from '../report.ts';

const SHIELD_PATH = 'M32 3.5 54 11.5V30C54 44.5 45 55.5 32 60.5 19 55.5 10 44.5 10 30V11.5Z';
const FLAME_PATH =
  'M33 15.5C34.5 23.5 42.5 26.5 42.5 36A10.5 10.5 0 0 1 21.5 36C21.5 31.8 23.3 28.8 25.8 26.3 26.1 29 27.1 30.6 28.7 31.5 28 25.5 29.5 19.5 33 15.5Z';
const PAGE_NUMBER_WIDTH = 90;

export function buildTitleBand(writer: PageWriter, { overline, title, subtitle }: Report): Band {
  function drawLogo(top: number): void {
    writer.pdf
      .save()
      .translate(PAGE.left - 4, top - 7)
      .scale(0.47);
    writer.pdf
      .path(SHIELD_PATH)
      .lineWidth(3)
      .stroke(COLORS.logo)
      .path(FLAME_PATH)
      .fill(COLORS.logo)
      .restore();
  }

  return buildStack([
    buildRow([
      { height: 42, draw: drawLogo },
      writer.buildText({ content: 'Emberproof', style: TEXT_STYLES.heading, left: PAGE.left + 30 }),
    ]),
    writer.buildText({ content: overline.toUpperCase(), style: TEXT_STYLES.overline }),
    buildRow([writer.buildText({ content: title, style: TEXT_STYLES.title })], 2),
    writer.buildText({ content: subtitle, style: TEXT_STYLES.subtitle }),
    buildSpacer(2 * GAP),
  ]);
}

export function buildHeadingBand(writer: PageWriter, title: string, detail = ''): Band {
  const detailText = buildStack([
    buildSpacer(3),
    writer.buildText({ content: detail, style: TEXT_STYLES.subtitle, align: 'right' }),
  ]);
  return buildStack([
    buildSpacer(2 * GAP),
    buildRow([writer.buildText({ content: title, style: TEXT_STYLES.heading }), detailText], 4),
    writer.buildRule(COLORS.text),
  ]);
}

export function buildFigureBands(writer: PageWriter, figures: LabeledText[]): Band[] {
  return buildGrid(figures, 3, ({ label, value }, { left, width }) => {
    const frame = { left: left + 12, width: width - 24 };
    const texts = buildRow(
      [
        buildStack([
          writer.buildText({ content: value, style: TEXT_STYLES.figure, ...frame }),
          writer.buildText({ content: label, style: TEXT_STYLES.caption, ...frame }),
        ]),
      ],
      9,
    );
    const background: Band = {
      height: texts.height,
      draw: (top) => writer.pdf.roundedRect(left, top, width, texts.height, 6).fill(COLORS.fill),
    };
    return buildRow([background, texts]);
  });
}

export function buildTableRowBand(
  writer: PageWriter,
  { columns }: ReportTable,
  cells: ReportText[],
  style: TextStyle,
): Band {
  const unitWidth = (PAGE.contentWidth + GAP) / columns.reduce((sum, { weight }) => sum + weight, 0);
  const texts: Band[] = [];
  let left = PAGE.left;
  for (const [index, { weight }] of columns.entries()) {
    texts.push(
      writer.buildText({ content: cells[index] || '–', style, left, width: weight * unitWidth - GAP }),
    );
    left += weight * unitWidth;
  }
  return buildStack([buildRow(texts, 4.5), writer.buildRule()]);
}

export function drawFooters(writer: PageWriter, { footer, pageNumberTemplate }: Report): void {
  const pageCount = writer.pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    writer.pdf.switchToPage(pageIndex);
    const pageNumber = pageNumberTemplate
      .replace('{page}', String(pageIndex + 1))
      .replace('{total}', String(pageCount));
    buildRow([
      writer.buildText({
        content: footer,
        style: TEXT_STYLES.caption,
        width: PAGE.contentWidth - PAGE_NUMBER_WIDTH,
      }),
      writer.buildText({ content: pageNumber, style: TEXT_STYLES.caption, align: 'right' }),
    ]).draw(PAGE.bottom + 2 * GAP);
  }
}
