import { DEMO_DOORS, type DemoDoor } from './doors';
import { createSamplePdf, finishPdf, PAGE_MARGIN, TEXT_COLOR } from './sample-pdf';

const PLAN_TOP = 130;
const PLAN_WIDTH = 730;
const ROOM_DEPTH = 145;
const CORRIDOR_WIDTH = 60;
const CORRIDOR_TOP = PLAN_TOP + ROOM_DEPTH;
const CORRIDOR_BOTTOM = CORRIDOR_TOP + CORRIDOR_WIDTH;
const DOOR_WIDTH = 26;
const FIRE_DOOR_COLOR = '#C8352B';
const ESCAPE_ROUTE_COLOR = '#12944F';
const CORRIDOR_COLOR = '#DDF3E4';

/** `direction` is -1 for a room above the corridor and 1 for a room below it. */
type RoomPosition = { left: number; width: number; wallY: number; direction: -1 | 1 };

function drawRoom(
  pdf: PDFKit.PDFDocument,
  door: DemoDoor,
  { left, width, wallY, direction }: RoomPosition,
): void {
  const isFireDoor = door.compartments !== undefined;
  const hingeX = left + 14;
  const latchX = hingeX + DOOR_WIDTH;
  const leafY = wallY + direction * DOOR_WIDTH;
  const centerY = wallY + (direction * ROOM_DEPTH) / 2;

  pdf
    .lineWidth(3)
    .rect(left, wallY, width, direction * ROOM_DEPTH)
    .fillAndStroke(isFireDoor ? '#FCE9E4' : '#F4F6F8', TEXT_COLOR);
  pdf.lineWidth(4).moveTo(hingeX, wallY).lineTo(latchX, wallY).stroke(CORRIDOR_COLOR);
  pdf
    .lineWidth(1.2)
    .moveTo(hingeX, wallY)
    .lineTo(hingeX, leafY)
    .quadraticCurveTo(latchX, leafY, latchX, wallY)
    .stroke(isFireDoor ? FIRE_DOOR_COLOR : TEXT_COLOR);
  pdf
    .fontSize(10)
    .fillColor(TEXT_COLOR)
    .text(door.room, left, centerY - 12, { width, align: 'center' });
  pdf
    .fontSize(8)
    .text(isFireDoor ? `${door.label} · EI30` : door.label, left, centerY + 4, { width, align: 'center' });
}

function drawRoomRow(pdf: PDFKit.PDFDocument, doors: DemoDoor[], wallY: number, direction: -1 | 1): void {
  const width = PLAN_WIDTH / doors.length;
  doors.forEach((door, index) =>
    drawRoom(pdf, door, { left: PAGE_MARGIN + index * width, width, wallY, direction }),
  );
}

function drawEscapeRoute(pdf: PDFKit.PDFDocument): void {
  const centerY = CORRIDOR_TOP + CORRIDOR_WIDTH / 2;
  pdf.rect(PAGE_MARGIN, CORRIDOR_TOP, PLAN_WIDTH, CORRIDOR_WIDTH).fill(CORRIDOR_COLOR);
  const doubleArrowPath = `M${PAGE_MARGIN + 20} ${centerY} m12 -8 l-12 8 l12 8 m-12 -8 h${PLAN_WIDTH - 40} m-12 -8 l12 8 l-12 8`;
  pdf.lineWidth(2).path(doubleArrowPath).stroke(ESCAPE_ROUTE_COLOR);
}

/** Draws the demo doors of `floor` as rooms on both sides of a corridor. */
export function renderFirePlan(title: string, floor: string): Promise<Buffer> {
  const pdf = createSamplePdf(title, 'landscape');
  const doors = DEMO_DOORS.filter((door) => door.floor === floor);
  const upperRoomCount = Math.ceil(doors.length / 2);
  drawEscapeRoute(pdf);
  drawRoomRow(pdf, doors.slice(0, upperRoomCount), CORRIDOR_TOP, -1);
  drawRoomRow(pdf, doors.slice(upperRoomCount), CORRIDOR_BOTTOM, 1);
  const legend = `Block A · ${floor} · Green: escape route · Red: room behind a fire door · Not to scale`;
  pdf.fontSize(10).text(legend, PAGE_MARGIN, CORRIDOR_BOTTOM + ROOM_DEPTH + 24);
  return finishPdf(pdf);
}
