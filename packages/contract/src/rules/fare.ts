// What a ride costs. All money is integer centavos, IVA included.

export interface Tariff {
  baseFare: number;
  perKm: number;
  perMin: number;
  minFare: number;
}

export interface Measured {
  distanceM: number;
  durationS: number;
}

// Metres come in thousandths and seconds in sixtieths. Counting in
// three-thousandths of a centavo keeps the sum whole, so an exact half peso
// can't be tipped the wrong way by floating point.
const PARTS = 3000;
const PESO = 100;

export function fareFor(tariff: Tariff, ride: Measured): number {
  const metered =
    tariff.baseFare * PARTS +
    tariff.perKm * ride.distanceM * (PARTS / 1000) +
    tariff.perMin * ride.durationS * (PARTS / 60);
  const parts = Math.max(tariff.minFare * PARTS, metered);
  return Math.round(parts / (PESO * PARTS)) * PESO;
}

/** Kilograms of CO2 to offset, to the gram. */
export const co2For = (co2PerKm: number, distanceM: number): number =>
  Math.round(co2PerKm * distanceM) / 1000;

/** `$74`, or `$1,250.50` when there are centavos. */
export function pesos(centavos: number): string {
  const digits = centavos % PESO === 0 ? 0 : 2;
  const amount = (Math.abs(centavos) / PESO).toLocaleString('en-US', {
    minimumFractionDigits: digits,
  });
  return `${centavos < 0 ? '-' : ''}$${amount}`;
}
