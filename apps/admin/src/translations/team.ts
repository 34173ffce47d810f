// Texts of the team and its audit trail.
import type { ChangeName } from '@ohtli/contract/console';
import { cityTexts } from './cities';
import { commonTexts } from './common';
import type { Wording } from './wording';

const actions = {
  replacePassword: ['Cambió su contraseña', 'Changed their password'],
  addOperator: ['Dio acceso a la consola', 'Gave access to the console'],
  removeOperator: ['Quitó un acceso', "Removed someone's access"],
  addCity: ['Agregó una ciudad', 'Added a city'],
  changeCity: ['Editó una ciudad', 'Edited a city'],
  activateCity: ['Activó una ciudad', 'Activated a city'],
  pauseCity: ['Desactivó una ciudad', 'Deactivated a city'],
  setTrafficFactors: ['Cambió factores de tráfico', 'Changed traffic factors'],
  addVehicleKind: ['Agregó un tipo de vehículo', 'Added a vehicle type'],
  changeVehicleKind: ['Editó un tipo de vehículo', 'Edited a vehicle type'],
  suspendDriver: ['Suspendió a un conductor', 'Suspended a driver'],
  reinstateDriver: ['Reactivó a un conductor', 'Reinstated a driver'],
  closeAlert: ['Resolvió una alerta', 'Resolved an alert'],
  endStuckTrip: ['Terminó un viaje', 'Ended a trip'],
  refundPayment: ['Reembolsó un viaje', 'Refunded a trip'],
  waiveDue: ['Condonó un adeudo', 'Waived a debt'],
  applyStatement: ['Aplicó un estado de cuenta', 'Applied a bank statement'],
  assignDeposit: ['Asignó un depósito', 'Assigned a deposit'],
  dismissDeposit: ['Descartó un depósito', 'Dismissed a deposit'],
  addCompany: ['Abrió una cuenta de empresa', 'Opened a company account'],
  renameCompany: ['Renombró una empresa', 'Renamed a company'],
  linkEmployee: ['Vinculó a un empleado', 'Linked an employee'],
  unlinkEmployee: ['Desvinculó a un empleado', 'Unlinked an employee'],
  answerTicket: ['Respondió un caso', 'Answered a ticket'],
  closeTicket: ['Cerró un caso', 'Closed a ticket'],
} satisfies Record<ChangeName, [string, string]>;

const { name, email } = commonTexts.common;
const { cities, traffic, vehicles } = cityTexts;
const { seats, baseFare, perKm, perMin, minFare, co2PerKm } = vehicles;

const fields = {
  name,
  email,
  seats,
  baseFare,
  perKm,
  perMin,
  minFare,
  co2PerKm,
  label: name,
  active: ['Se ofrece', 'Offered'],
  timezone: cities.timezone,
  paymentKinds: cities.methods,
  trafficFactors: traffic.title,
  boundaryId: ['Límite nuevo', 'New boundary'],
  tripId: ['Viaje', 'Trip'],
  userId: ['Empleado', 'Employee'],
  matched: ['Viajes pagados', 'Trips paid'],
  amount: ['Monto', 'Amount'],
  reaches: ['Hasta', 'Up to'],
} satisfies Wording;

export const teamTexts = {
  team: {
    about: [
      'Quién puede entrar a la consola.',
      'Who can sign in to the console.',
    ],
    add: ['Dar acceso', 'Give access'],
    addAbout: [
      'Podrá hacer todo lo que tú puedes, y cada cambio quedará a su nombre.',
      'They can do all that you can, and each change is recorded in their name.',
    ],
    added: ['Contraseña de {{name}}', 'Password for {{name}}'],
    addedAbout: [
      'Solo se muestra esta vez. Entrégasela por un medio seguro y pídele que la cambie.',
      'It is shown only this once. Pass it on securely, and ask them to change it.',
    ],
    remove: ['Quitar acceso', 'Remove access'],
    removeAbout: [
      'Se cerrarán las sesiones de {{name}}. Sus cambios seguirán en la bitácora.',
      '{{name}} is signed out everywhere. Their changes stay in the audit trail.',
    ],
    changePassword: ['Cambiar contraseña', 'Change password'],
    changePasswordAbout: [
      'Se cerrarán tus otras sesiones.',
      'You are signed out everywhere else.',
    ],
    currentPassword: ['Contraseña actual', 'Current password'],
    newPassword: ['Contraseña nueva', 'New password'],
    newPasswordHint: ['Al menos 12 caracteres.', 'At least 12 characters.'],
  },
  audit: {
    about: [
      'Cada cambio hecho en la consola, y quién lo hizo.',
      'Every change made in the console, and who made it.',
    ],
    who: ['Quién', 'Who'],
    change: ['Cambio', 'Change'],
    details: ['Datos', 'Values'],
    unconfirmed: ['Sin confirmar', 'Unconfirmed'],
    empty: ['Aún no hay cambios.', 'Nothing has been changed yet.'],
    yes: ['sí', 'yes'],
    no: ['no', 'no'],
    actions,
    fields,
  },
} satisfies Wording;
