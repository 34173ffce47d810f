// What the operator on call is told, in Spanish. Who she is stays in the console.
import type { AlertKind, DriverPublic } from '@ohtli/contract';
import { vehicleText } from './safety-texts';

const HEADLINES: Record<AlertKind, string> = {
  emergency: 'EMERGENCIA: alguien pidió ayuda en su viaje',
  watcher: 'Alerta: quien sigue un viaje avisa que algo no está bien',
  check_in_unanswered: 'Alerta: preguntamos si todo va bien y nadie respondió',
  driver_silent: 'Alerta: un auto en viaje lleva 10 minutos sin señal',
};

export function alertNotice(
  kind: AlertKind,
  driver: DriverPublic | null,
  tripUrl: string
) {
  const subject = `Ohtli. ${HEADLINES[kind]}`;
  const lines = [
    `${subject}.`,
    driver && `${vehicleText(driver).es}.`,
    tripUrl,
  ];
  return { subject, text: lines.filter(Boolean).join('\n') };
}
