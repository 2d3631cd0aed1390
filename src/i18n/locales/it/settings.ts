export const settingsMessages = {
  title: 'Impostazioni',
  profile: 'Profilo',
  signOut: 'Esci',
  signOutTitle: 'Uscire?',
  signOutMessage: 'I dati restano sul server e vengono rimossi da questo telefono.',
  signOutWarning_one: '{{count}} modifica non ha raggiunto il server. Uscendo andrà persa per sempre.',
  signOutWarning_other:
    '{{count}} modifiche non hanno raggiunto il server. Uscendo andranno perse per sempre.',
  signOutAndDelete: 'Elimina ed esci',
};
