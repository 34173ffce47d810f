// Refusals that an operator can meet.

export const consoleRefusals = {
  wrong_credentials: {
    status: 403,
    es: 'El correo o la contraseña no coinciden.',
    en: 'The email or the password is wrong.',
  },
  wrong_password: {
    status: 403,
    es: 'Esa no es tu contraseña actual.',
    en: 'That is not your current password.',
  },
  too_many_passwords: {
    status: 429,
    es: 'Hubo {limit} intentos fallidos. Espera 15 minutos.',
    en: 'There were {limit} failed attempts. Wait 15 minutes.',
  },
  operator_exists: {
    status: 409,
    es: 'Ese correo ya tiene acceso.',
    en: 'That email already has access.',
  },
  own_access: {
    status: 409,
    es: 'No puedes quitarte el acceso. Pídeselo a alguien más del equipo.',
    en: 'You cannot remove your own access. Ask someone else on the team.',
  },
  already_taken: {
    status: 409,
    es: '«{value}» ya existe.',
    en: '“{value}” already exists.',
  },
  city_without_streets: {
    status: 409,
    es: 'El mapa no tiene calles dentro de este límite. Impórtalas con map:import y reinicia los servidores.',
    en: 'The map has no streets inside this boundary. Import them with map:import and restart the servers.',
  },
  city_without_vehicles: {
    status: 409,
    es: 'Una ciudad activa necesita al menos un tipo de vehículo activo.',
    en: 'An active city needs at least one active vehicle type.',
  },
  phone_without_account: {
    status: 404,
    es: 'Ese celular no tiene cuenta. Pídele que entre a la app primero.',
    en: 'That phone has no account. Ask them to sign in to the app first.',
  },
  employed_elsewhere: {
    status: 409,
    es: 'Ese celular ya está vinculado a {company}. Desvincúlalo primero.',
    en: 'That phone is already linked to {company}. Unlink it there first.',
  },
  trip_moved_on: {
    status: 409,
    es: 'El viaje cambió mientras tanto. Revísalo de nuevo.',
    en: 'The trip changed in the meantime. Look at it again.',
  },
};
