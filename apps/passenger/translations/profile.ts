// Her profile, contacts and music.

export const es = {
  setupTitle: 'Crea tu perfil',
  aboutYou: 'Tus datos',
  aboutYouHint:
    'Tu conductor solo verá tu primer nombre. Tus recibos llegan a tu correo.',
  name: 'Nombre',
  email: 'Correo (opcional)',
  saveAndGo: 'Guardar y continuar',
  contacts: 'Contactos de emergencia',
  contactsHint:
    'Hasta {{limit}} personas. Les enviamos tu viaje si pides ayuda.',
  addContact: 'Agregar contacto',
  newContact: 'Nuevo contacto',
  contactName: 'Nombre del contacto',
  contactPhone: 'Celular del contacto',
  removeContact: 'Quitar a {{name}}',
  music: {
    any: 'Sin preferencia',
    silence: 'Silencio',
    pop: 'Pop',
    rock: 'Rock',
    regional: 'Regional',
    reggaeton: 'Reguetón',
    salsa: 'Salsa',
    cumbia: 'Cumbia',
    electronic: 'Electrónica',
    jazz: 'Jazz',
    classical: 'Clásica',
  },
};

export const en: typeof es = {
  setupTitle: 'Set up your profile',
  aboutYou: 'About you',
  aboutYouHint:
    'Your driver sees only your first name. Receipts go to your email.',
  name: 'Name',
  email: 'Email (optional)',
  saveAndGo: 'Save and continue',
  contacts: 'Emergency contacts',
  contactsHint:
    'Up to {{limit}} people. We send them your trip if you ask for help.',
  addContact: 'Add a contact',
  newContact: 'New contact',
  contactName: "Contact's name",
  contactPhone: "Contact's mobile number",
  removeContact: 'Remove {{name}}',
  music: {
    any: 'No preference',
    silence: 'Silence',
    pop: 'Pop',
    rock: 'Rock',
    regional: 'Regional',
    reggaeton: 'Reggaeton',
    salsa: 'Salsa',
    cumbia: 'Cumbia',
    electronic: 'Electronic',
    jazz: 'Jazz',
    classical: 'Classical',
  },
};
