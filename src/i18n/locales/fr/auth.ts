export const authMessages = {
  headline: 'Chaque porte, chaque certificat.\nAu même endroit.',
  introduction:
    'Le dossier de protection incendie pour tous ceux qui travaillent sur un bâtiment, avec ou sans réseau.',
  emailPlaceholder: 'nom@entreprise.ch',
  requestCode: 'Recevoir un code',
  newAccountHint: 'Première visite ? Le code crée votre compte.',
  codeTitle: 'Consultez vos e-mails',
  codeMessage: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
  codeLabel: 'Code à six chiffres',
  codeIncomplete: 'Saisissez les six chiffres.',
  signIn: 'Se connecter',
  resendCode: 'Envoyer un nouveau code',
  codeResent: 'Un nouveau code est en route.',
  nameTitle: 'Quel est votre nom ?',
  nameMessage: 'Les autres membres le verront sur vos mesures, contrôles et messages.',
  nameLabel: 'Votre nom',
  continue: 'Continuer',
  sessionExpired: 'Reconnectez-vous pour synchroniser. Tout est conservé sur ce téléphone.',
  switchTitle: 'Changer de compte ?',
  switchMessage_one:
    '{{count}} modification de {{email}} n’a pas atteint le serveur. Une connexion avec une autre adresse l’efface de ce téléphone.',
  switchMessage_other:
    '{{count}} modifications de {{email}} n’ont pas atteint le serveur. Une connexion avec une autre adresse les efface de ce téléphone.',
  switchConfirm: 'Effacer et changer',
  usePasskey: 'Utiliser une clé d’accès',
};
