import type { mail as englishMail } from '../en/mail.ts';

export const mail: typeof englishMail = {
  signInCode: {
    subject: '{{code}} est votre code de connexion Emberproof',
    code: 'Saisissez ce code dans Emberproof pour vous connecter :\n\n{{code}}',
    validity: 'Il est à usage unique et valable {{minutes}} minutes.',
    unexpected: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
  },
  invitation: {
    subject: 'Invitation à rejoindre {{propertyName}} sur Emberproof',
    summary:
      '{{inviterName}} vous invite à rejoindre l’immeuble « {{propertyName}} ».\nVotre rôle : {{role}}',
    instructions: 'Ouvrez l’app Emberproof et connectez-vous avec {{email}} pour accepter ou refuser.',
  },
  supportTicket: {
    subject: 'Nouvelle demande d’assistance : {{title}}',
    summary: '{{authorName}} demande de l’aide : {{title}}',
    instructions: 'Pour répondre, ouvrez « Aide » dans l’app Emberproof.',
  },
  roles: { owner: 'Propriétaire', manager: 'Gérance', trade: 'Artisan', viewer: 'Lecteur' },
};
