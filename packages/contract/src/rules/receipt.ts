// How a trip's total is made up, for the app and the e-mail alike.
import { pesos, type Measured, type Tariff } from './fare';
import type { Bilingual } from './languages';
import { distanceText, durationText } from './measures';
import type { TripStatus } from './trip-status';

interface Priced extends Measured {
  status: TripStatus;
  tariff: Tariff;
  fare: number;
  cancelFee: number;
}

export interface ReceiptLine {
  name: Bilingual;
  amount: number;
}

export const IVA_PERCENT = 16;

export const ivaIn = (total: number): number =>
  Math.round((total * IVA_PERCENT) / (100 + IVA_PERCENT));

const line = (es: string, en: string, amount: number): ReceiptLine => ({
  name: { es, en },
  amount,
});

function fareLines({ tariff, distanceM, durationS, fare }: Priced) {
  const distance = Math.round((tariff.perKm * distanceM) / 1000);
  const time = Math.round((tariff.perMin * durationS) / 60);
  const metered = tariff.baseFare + distance + time;
  const topUp = Math.max(0, tariff.minFare - metered);
  const [far, long] = [distanceText(distanceM), durationText(durationS)];
  return [
    line('Tarifa base', 'Base fare', tariff.baseFare),
    line(`Distancia (${far})`, `Distance (${far})`, distance),
    line(`Tiempo (${long})`, `Time (${long})`, time),
    line('Ajuste a la tarifa mínima', 'Top-up to the minimum fare', topUp),
    line('Redondeo', 'Rounding', fare - metered - topUp),
  ];
}

/** The fare, the fee that she accepted, or nothing. */
export const totalOf = (trip: Priced): number =>
  trip.status === 'completed' ? trip.fare : trip.cancelFee;

/** The lines add up to `total`, which includes `iva`. */
export function receiptOf(trip: Priced) {
  const total = totalOf(trip);
  const lines =
    trip.status === 'completed'
      ? fareLines(trip)
      : [line('Cargo por cancelación', 'Cancellation fee', total)];
  return {
    lines: lines.filter(({ amount }) => amount !== 0),
    total,
    iva: ivaIn(total),
  };
}

/** `74.00`: as a bank's form or a processor takes an amount. */
export const decimalPesos = (centavos: number): string =>
  (centavos / 100).toFixed(2);

/** `$74.00`, so that a column of amounts lines up. */
export const exactPesos = (centavos: number): string =>
  pesos(centavos) + (centavos % 100 === 0 ? '.00' : '');
