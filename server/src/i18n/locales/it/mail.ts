import type { mail as englishMail } from '../en/mail.ts';

export const mail: typeof englishMail = {
  signInCode: {
    subject: '{{code}} è il suo codice di accesso a Emberproof',
    code: 'Inserisca questo codice in Emberproof per accedere:\n\n{{code}}',
    validity: 'Si può usare una sola volta ed è valido {{minutes}} minuti.',
    unexpected: 'Se non lo ha richiesto, può ignorare questa e-mail.',
  },
  invitation: {
    subject: 'Invito a {{propertyName}} su Emberproof',
    summary:
      '{{inviterName}} la invita a collaborare all’immobile «{{propertyName}}».\nIl suo ruolo: {{role}}',
    instructions: 'Apra l’app Emberproof e acceda con {{email}} per accettare o rifiutare.',
  },
  supportTicket: {
    subject: 'Nuova richiesta di assistenza: {{title}}',
    summary: '{{authorName}} chiede aiuto: {{title}}',
    instructions: 'Per rispondere, apra «Aiuto» nell’app Emberproof.',
  },
  roles: { owner: 'Proprietario', manager: 'Gestore', trade: 'Artigiano', viewer: 'Lettore' },
};
