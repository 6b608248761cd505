export const DEMO_PASSWORD = 'milepost-demo';

function defineUser(firstName, lastName, role, profile) {
  const handle = firstName.toLowerCase();
  return {
    id: `demo-${handle}`,
    email: `${handle}@example.com`,
    displayName: `${firstName} ${lastName}`,
    role,
    ...profile,
  };
}

export const DEMO_USERS = {
  ana: defineUser('Ana', 'Ruiz', 'manager', {
    jobTitle: 'Delivery lead',
    timezone: 'Europe/Madrid',
    focusOn: true,
    phone: '+1 202 555 0141',
    bio: 'Keeps checkout on schedule. Ask me about scope and budget.',
  }),
  jonas: defineUser('Jonas', 'Lind', 'engineer', {
    jobTitle: 'Backend engineer',
    timezone: 'Europe/Stockholm',
    quietStart: '22:00',
    quietEnd: '07:00',
    phone: '+1 202 555 0172',
    bio: 'Payments, tax and the build pipeline.',
  }),
  sara: defineUser('Sara', 'Berg', 'stakeholder', {
    jobTitle: 'Head of e-commerce',
    timezone: 'America/New_York',
  }),
  mina: defineUser('Mina', 'Okafor', 'engineer', {
    jobTitle: 'Mobile engineer',
    timezone: 'Africa/Lagos',
  }),
  theo: defineUser('Theo', 'Marchand', 'manager', {
    jobTitle: 'Engineering manager',
    timezone: 'Europe/Paris',
  }),
};

/** Manages one project that has no records, for empty states. */
export const EMPTY_PROJECT_USER = defineUser('Lena', 'Novak', 'manager');
export const NO_PROJECT_USER = defineUser('Omar', 'Haddad', null);
