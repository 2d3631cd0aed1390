import { DOOR_IMPORT_FIELDS, type DoorImportField } from '../../rules/enums.ts';
import { foldText } from '../../rules/text.ts';

const COMPARTMENT_NAMES = [
  'Compartment',
  'Fire compartment',
  'Brandabschnitt',
  'Compartiment',
  'Compartiment coupe-feu',
  'Compartimento',
  'Compartimento tagliafuoco',
];

function listCompartmentHeadings(suffixes: string[]): string[] {
  return COMPARTMENT_NAMES.flatMap((name) => suffixes.map((suffix) => `${name} ${suffix}`));
}

/** When several columns match a field, the one with the earlier heading is used. */
const HEADINGS_BY_FIELD: Record<DoorImportField, string[]> = {
  label: [
    ...['Türnummer', 'Tür-Nr.', 'Tuernummer', 'Tuer-Nr.', 'Tür-ID', 'Door number', 'Door No.', 'Door ID'],
    ...['N° de porte', 'No de porte', 'N° porte', 'Numéro de porte', 'N. porta', 'Numero porta'],
    ...['Label', 'Mark', 'Repère', 'Tür', 'Türe', 'Door', 'Porte', 'Porta', 'Pos.', 'Position', 'Nr.'],
  ],
  floor: ['Geschoss', 'Stockwerk', 'Ebene', 'Étage', 'Niveau', 'Piano', 'Floor', 'Level', 'Storey'],
  room: ['Raum', 'Raumname', 'Raumbezeichnung', 'Raum-Nr.', 'Local', 'Locale', 'Room', 'Room No.', 'Space'],
  fireRating: [
    ...['Feuerwiderstand', 'Feuerwiderstandsklasse', 'Brandschutz', 'Brandschutzklasse'],
    ...['Résistance au feu', 'Resistenza al fuoco', 'Fire rating', 'Fire resistance'],
  ],
  cylinderNo: [
    ...['Zyl.-Nr.', 'Zylinder-Nr.', 'Zylindernummer', 'Zylinder', 'Schliessung', 'N° de cylindre'],
    ...['No de cylindre', 'Cylindre', 'Cilindro', 'Cylinder No.', 'Cylinder', 'Lock cylinder'],
  ],
  zone: ['Zutrittszone', "Zone d'accès", "Zona d'accesso", 'Access zone', 'Zone', 'Zona'],
  compartmentA: listCompartmentHeadings(['A', '1', 'from', 'von']),
  compartmentB: listCompartmentHeadings(['B', '2', 'to', 'nach']),
};

/** Columns of a locking plan that are neither door fields nor key groups. */
const OTHER_HEADINGS = [
  ...['Bemerkung', 'Bemerkungen', 'Remarque', 'Remarques', 'Osservazioni', 'Note', 'Notes', 'Remarks'],
  ...['Kommentar', 'Anzahl', 'Stück', 'Stk.', 'Quantité', 'Quantità', 'Quantity', 'Qty', 'Total'],
];

function getHeadingKey(heading: string): string {
  return foldText(heading).replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

type HeadingMatch = { field: DoorImportField | null; rank: number };

const MATCHES_BY_KEY = new Map<string, HeadingMatch>([
  ...DOOR_IMPORT_FIELDS.flatMap((field) =>
    HEADINGS_BY_FIELD[field].map((heading, rank) => [getHeadingKey(heading), { field, rank }] as const),
  ),
  ...OTHER_HEADINGS.map((heading) => [getHeadingKey(heading), { field: null, rank: 0 }] as const),
]);

/** Ignores case, accents, punctuation and text in parentheses. A lower `rank` is a better match. */
export function matchHeading(heading: string): HeadingMatch | undefined {
  return MATCHES_BY_KEY.get(getHeadingKey(heading));
}
