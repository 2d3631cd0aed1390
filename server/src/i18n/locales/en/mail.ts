export const mail = {
  signInCode: {
    subject: '{{code}} is your Emberproof sign-in code',
    code: 'Enter this code in Emberproof to sign in:\n\n{{code}}',
    validity: 'It works once and is valid for {{minutes}} minutes.',
    unexpected: 'If you did not ask for it, you can ignore this e-mail.',
  },
  invitation: {
    subject: 'Invitation to {{propertyName}} on Emberproof',
    summary: '{{inviterName}} has invited you to the property “{{propertyName}}”.\nYour role: {{role}}',
    instructions: 'Open the Emberproof app and sign in with {{email}} to accept or decline.',
  },
  supportTicket: {
    subject: 'New support request: {{title}}',
    summary: '{{authorName}} has asked for help: {{title}}',
    instructions: 'To answer, open Help in the Emberproof app.',
  },
  roles: { owner: 'Owner', manager: 'Manager', trade: 'Trade', viewer: 'Viewer' },
};
