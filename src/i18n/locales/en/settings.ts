export const settingsMessages = {
  title: 'Settings',
  profile: 'Profile',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your records stay on the server and are removed from this phone.',
  signOutWarning_one: '{{count}} change has not reached the server. Signing out deletes it for good.',
  signOutWarning_other: '{{count}} changes have not reached the server. Signing out deletes them for good.',
  signOutAndDelete: 'Delete and sign out',
};
