import type { mail as englishMail } from '../en/mail.ts';

export const mail: typeof englishMail = {
  signInCode: {
    subject: '{{code}} ist Ihr Anmeldecode für Emberproof',
    code: 'Geben Sie diesen Code in Emberproof ein, um sich anzumelden:\n\n{{code}}',
    validity: 'Er lässt sich einmal verwenden und ist {{minutes}} Minuten gültig.',
    unexpected: 'Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.',
  },
  invitation: {
    subject: 'Einladung zu {{propertyName}} in Emberproof',
    summary: '{{inviterName}} hat Sie zur Liegenschaft «{{propertyName}}» eingeladen.\nIhre Rolle: {{role}}',
    instructions:
      'Öffnen Sie die Emberproof-App und melden Sie sich mit {{email}} an, um die Einladung anzunehmen oder abzulehnen.',
  },
  supportTicket: {
    subject: 'Neue Supportanfrage: {{title}}',
    summary: '{{authorName}} bittet um Hilfe: {{title}}',
    instructions: 'Zum Antworten öffnen Sie «Hilfe» in der Emberproof-App.',
  },
  roles: { owner: 'Eigentümer', manager: 'Verwaltung', trade: 'Fachperson', viewer: 'Einsicht' },
};
