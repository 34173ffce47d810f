// Phones to try the app with. Each gets a real code, in the SMS inbox.

export const TEST_LOGINS = [
  { phone: '55 5000 0001', name: 'Ana Torres', note: 'has a profile' },
  { phone: '55 5000 0002', note: 'signs up' },
  {
    phone: '55 5000 0003',
    name: 'Marta Ríos',
    company: 'Grupo Nopal',
    note: 'has a company account',
  },
];
