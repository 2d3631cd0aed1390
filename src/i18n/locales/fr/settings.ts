export const settingsMessages = {
  title: 'Réglages',
  profile: 'Profil',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage: 'Vos données restent sur le serveur et sont retirées de ce téléphone.',
  signOutWarning_one:
    '{{count}} modification n’a pas atteint le serveur. La déconnexion l’efface définitivement.',
  signOutWarning_other:
    '{{count}} modifications n’ont pas atteint le serveur. La déconnexion les efface définitivement.',
  signOutAndDelete: 'Effacer et se déconnecter',
};
