// Test logins of the demo organisation. They exist in development databases only.
export const DEMO_KEY = 'U0VBTFNIRUVULURFTU8tS0VZLU5PVC1BLVNFQ1JFVCE=';
export const DEMO_PASSWORD = 'sealsheet-demo';

export const DEMO_USERS = {
  admin: { email: 'petra.vogt@example.com', displayName: 'Petra Vogt' },
  worker: { email: 'jonas.berg@example.com', displayName: 'Jonas Berg' },
  secondWorker: {
    email: 'lena.hartwig@example.com',
    displayName: 'Lena Hartwig',
  },
  processor: { email: 'emre.kaya@example.com', displayName: 'Emre Kaya' },
};
