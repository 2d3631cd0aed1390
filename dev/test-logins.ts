/** The accounts of the demo data, named after their role in "Block A". */
export const TEST_LOGINS = {
  owner: { email: 'owner@emberproof.test', displayName: 'Petra Meier' },
  manager: { email: 'manager@emberproof.test', displayName: 'Marc Favre' },
  trade: { email: 'trade@emberproof.test', displayName: 'Elena Lüthi' },
  doorInstaller: { email: 'doors@emberproof.test', displayName: 'Dario Ilić' },
  viewer: { email: 'viewer@emberproof.test', displayName: 'Andrea Ulrich' },
  support: { email: 'support@emberproof.test', displayName: 'Sara Bianchi' },
};
