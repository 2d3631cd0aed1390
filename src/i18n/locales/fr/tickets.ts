export const ticketsMessages = {
  create: 'Nouveau ticket',
  unassigned: 'Non attribué',
  showMore: 'Afficher plus de tickets',
  priority: {
    low: 'Priorité basse',
    normal: 'Priorité normale',
    high: 'Priorité haute',
  },
  edit: {
    work: 'Modifier le ticket',
    support: 'Modifier la question',
  },
  delete: {
    work: 'Supprimer le ticket',
    support: 'Supprimer la question',
  },
  deletePermanently: 'L’élément disparaît pour tout le monde et ne peut pas être restauré.',
  details: 'Détails',
  emptyTitle: 'Aucun ticket pour l’instant',
  emptyMessage:
    'Ouvrez un ticket pour attribuer un défaut et en discuter. Un contrôle non réussi en ouvre un automatiquement.',
  emptyReadOnlyMessage:
    'Les tickets apparaissent ici lorsque la gérance en ouvre un ou qu’un contrôle échoue.',
  assignedToMe: 'Attribués à moi',
  unresolved: 'En cours',
  finished: 'Terminés',
  you: 'Vous',
  unread: 'Messages non lus',
  titlePlaceholder: 'Que faut-il faire ?',
  nothingToLink: 'Il n’y en a pas encore.',
  openedAt: 'Ouverture : {{time}}',
  failedCheck: 'Contrôle non réussi',
  failedItem: 'Pas en ordre',
  openFailurePhoto: 'Ouvrir la photo du contrôle',
  readOnlyUntilSynced:
    'Un contrôle non réussi a ouvert ce ticket. Le chat et les modifications seront possibles après sa synchronisation.',
  chat: {
    empty: {
      work: 'Aucun message pour l’instant. Tous les membres de l’immeuble peuvent lire ce chat.',
      support: 'La réponse apparaîtra ici. Vous pouvez ajouter des précisions ou une photo à tout moment.',
    },
    send: 'Envoyer',
    sendPhoto: 'Envoyer une photo',
    edit: 'Modifier le message',
    edited: 'Modifié',
    delete: 'Supprimer le message',
    deleted: 'Message supprimé',
    showOlder: 'Afficher les messages précédents',
    offline: 'Hors ligne. Les messages partiront plus tard.',
    tooLong_one:
      'Un message peut compter {{maximum}} caractères. Retirez {{count}} caractère pour l’envoyer.',
    tooLong_other:
      'Un message peut compter {{maximum}} caractères. Retirez {{count}} caractères pour l’envoyer.',
  },
  help: {
    title: 'Aide',
    emptyTitle: 'Comment pouvons-nous vous aider ?',
    introduction: 'Posez votre question sur l’application. Un spécialiste répond dans le chat.',
    ask: 'Poser une question',
    send: 'Envoyer la question',
    subject: 'Objet',
    subjectPlaceholder: 'De quoi s’agit-il ?',
    question: 'Votre question',
    privacyHint: 'L’assistance voit votre nom et cette conversation, mais aucun de vos immeubles.',
  },
};
