// Her saved places.

export const es = {
  title: 'Lugares guardados',
  hint: 'Aparecen en Inicio y al buscar, a un toque.',
  home: 'Casa',
  work: 'Trabajo',
  unset: 'Agregar dirección',
  invite: 'Guardar casa y trabajo',
  add: 'Agregar otro lugar',
  new: 'Nuevo lugar',
  name: 'Nombre del lugar',
  namePrompt: 'Gimnasio, escuela, casa de mamá',
  nameTaken: 'Ya tienes un lugar con ese nombre',
  address: 'Dirección',
  addressPrompt: 'Lugar, calle o esquina',
  confirm: 'Guardar este lugar',
  remove: 'Quitar {{name}}',
};

export const en: typeof es = {
  title: 'Saved places',
  hint: 'They are one tap away on Home and when you search.',
  home: 'Home',
  work: 'Work',
  unset: 'Add an address',
  invite: 'Save home and work',
  add: 'Add another place',
  new: 'New place',
  name: 'Name of the place',
  namePrompt: "Gym, school, Mom's house",
  nameTaken: 'You already have a place with that name',
  address: 'Address',
  addressPrompt: 'A place, street or corner',
  confirm: 'Save this place',
  remove: 'Remove {{name}}',
};
