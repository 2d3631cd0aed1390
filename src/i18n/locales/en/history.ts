export const historyMessages = {
  title: 'History',
  showAll: 'Show full history',
  fieldChanged: '{{field}} changed',
  fieldReplaced: '{{field}} replaced',
  previousValue: 'Before: {{value}}',
  unsent: 'not sent yet',
  event: {
    created: 'Created',
    deleted: 'Deleted',
    restored: 'Restored',
    photoDeleted: 'Photo removed',
    photoRestored: 'Photo restored',
  },
  value: {
    empty: 'Empty',
    unavailable: 'No longer available',
    yes: 'Yes',
    no: 'No',
  },
  restore: 'Restore',
  restoreNamed: 'Restore {{name}}',
  restoreTitle: 'Restore the earlier value?',
  valueRestored: 'The earlier value is back.',
  restoreErrorTitle: 'This cannot be restored yet',
  restoreError: {
    colorTaken: 'Another zone now has this colour. Give that zone a different colour first.',
    zoneInUse: 'Doors use this zone, so its kind cannot change. Move them first.',
    referenceDeleted:
      'This value links to something that has been deleted. Restore that from Recently deleted first.',
    assigneeLeft: 'This person is no longer a member. Invite them again first.',
    zoneDeleted: 'A zone of this door has been deleted too. Restore the zone first.',
    tooManyPhotos: 'Its record has no room for more photos. Remove another photo first.',
  },
  conflict: {
    title: 'Changed on two devices',
    notice: 'Changed on two devices: {{fields}}. The other version is in the history.',
    explanation:
      'The change that arrived last was kept. The other one is crossed out here and stays in the history.',
    view: 'View',
    markReviewed: 'Mark as reviewed',
  },
};
