export const settingsMessages = {
  title: 'Einstellungen',
  profile: 'Profil',
  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutMessage: 'Ihre Einträge bleiben auf dem Server und werden von diesem Telefon entfernt.',
  signOutWarning_one:
    '{{count}} Änderung ist noch nicht auf dem Server. Beim Abmelden geht sie endgültig verloren.',
  signOutWarning_other:
    '{{count}} Änderungen sind noch nicht auf dem Server. Beim Abmelden gehen sie endgültig verloren.',
  signOutAndDelete: 'Löschen und abmelden',
};
