// Texts of the shell and of the parts that every page uses.
import type { Wording } from './wording';

export const commonTexts = {
  common: {
    console: ['Consola', 'Console'],
    language: ['Idioma', 'Language'],
    menu: ['Menú', 'Menu'],
    back: ['Volver', 'Back'],
    save: ['Guardar', 'Save'],
    saved: ['Cambios guardados', 'Changes saved'],
    edit: ['Editar', 'Edit'],
    cancel: ['Cancelar', 'Cancel'],
    done: ['Listo', 'Done'],
    retry: ['Reintentar', 'Retry'],
    loading: ['Cargando', 'Loading'],
    more: ['Mostrar más', 'Show more'],
    all: ['Todos', 'All'],
    name: ['Nombre', 'Name'],
    email: ['Correo', 'Email'],
    phone: ['Celular', 'Phone'],
    status: ['Estado', 'Status'],
    date: ['Fecha', 'Date'],
    reason: ['Motivo', 'Reason'],
    actions: ['Acciones', 'Actions'],
    chooseFile: [
      'Elige un archivo o suéltalo aquí',
      'Choose a file or drop it here',
    ],
    reading: ['Leyendo el archivo…', 'Reading the file…'],
    tooLarge: [
      'El archivo pasa del límite de {{mb}} MB.',
      'The file is over the limit of {{mb}} MB.',
    ],
    discard: [
      'Hay cambios sin guardar. ¿Descartarlos?',
      'There are unsaved changes. Discard them?',
    ],
    unreachable: [
      'No pudimos conectar con el servidor. Revisa tu conexión.',
      'We could not reach the server. Check your connection.',
    ],
  },
  nav: {
    operation: ['Operación', 'Operations'],
    business: ['Negocio', 'Business'],
    setup: ['Configuración', 'Setup'],
    now: ['Ahora', 'Now'],
    trips: ['Viajes', 'Trips'],
    drivers: ['Conductores', 'Drivers'],
    support: ['Soporte', 'Support'],
    companies: ['Empresas', 'Companies'],
    transfers: ['Transferencias', 'Transfers'],
    cities: ['Ciudades', 'Cities'],
    team: ['Equipo', 'Team'],
    audit: ['Bitácora', 'Audit trail'],
  },
  session: {
    title: ['Entra a la consola', 'Sign in to the console'],
    motto: [
      'El precio que ves es el que pagas.',
      'The fare you see is the fare you pay.',
    ],
    password: ['Contraseña', 'Password'],
    signIn: ['Entrar', 'Sign in'],
    forgotten: [
      '¿Olvidaste tu contraseña? Quien administra el servidor puede darte una nueva.',
      'Forgot your password? Whoever runs the server can give you a new one.',
    ],
    signOut: ['Cerrar sesión', 'Sign out'],
    signOutAbout: [
      'Dejarás de ver las alertas de seguridad en este navegador.',
      'You will stop seeing safety alerts in this browser.',
    ],
  },
} satisfies Wording;
