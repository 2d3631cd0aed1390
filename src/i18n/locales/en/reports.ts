export const reportsMessages = {
  title: 'Reports and export',
  name: {
    door: 'Door report',
    measures: 'Measures report',
    logbook: 'Logbook',
    workbook: 'Doors and locking plan',
    archive: 'Complete archive',
  },
  description: {
    logbook: 'Open defects, overdue checks, doors, past checks and certificates.',
    measures:
      'Every measure with its photos. For a selection, filter the Measures list and share from there.',
    workbook: 'A spreadsheet that can be edited and imported again.',
    archive: 'Every document and photo, the logbook and all records.',
  },
  doorHint: 'For proof of a single door, open the door and share its report.',
  preparing: 'Preparing…',
  received: '{{size}} received',
  unsynced_one: '{{count}} change on this phone has not reached the server and would be missing.',
  unsynced_other: '{{count}} changes on this phone have not reached the server and would be missing.',
  startsAfterSync: 'It starts by itself once everything has synced.',
  createAnyway: 'Create it anyway',
  offline: 'Reports and exports need a connection.',
};
