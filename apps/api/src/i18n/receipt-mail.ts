// The receipt that she gets by e-mail, as plain text and as HTML.
import {
  addSeconds,
  exactPesos,
  IVA_PERCENT,
  nameOfMethod,
  pesos,
  receiptOf,
  type Due,
  type Lang,
  type TripSummary,
} from '@ohtli/contract';
import escapeHtml from 'escape-html';
import type { Dated } from '../utils/dated';
import { oneLine } from './one-line';

const WORDS = {
  es: {
    title: 'Tu recibo de Ohtli',
    trip: 'Viaje',
    date: 'Fecha',
    from: 'Origen',
    to: 'Destino',
    co2: 'CO₂ compensado',
    number: 'Folio',
    fare: 'Importe',
    total: 'Total',
    iva: `IVA incluido (${IVA_PERCENT}%)`,
    method: 'Método de pago',
    due: 'Por pagar, con transferencia',
    beneficiary: 'Beneficiario',
    amount: 'Monto',
    reference: 'Referencia',
    footer: 'Importes en pesos mexicanos. Este recibo no es un CFDI.',
  },
  en: {
    title: 'Your Ohtli receipt',
    trip: 'Trip',
    date: 'Date',
    from: 'From',
    to: 'To',
    co2: 'CO₂ offset',
    number: 'Number',
    fare: 'Price',
    total: 'Total',
    iva: `IVA included (${IVA_PERCENT}%)`,
    method: 'Payment method',
    due: 'Still to pay, by bank transfer',
    beneficiary: 'Beneficiary',
    amount: 'Amount',
    reference: 'Reference',
    footer:
      'Amounts in Mexican pesos. This receipt is not a tax invoice (CFDI).',
  },
};

interface Settled {
  trip: Dated<TripSummary>;
  method: TripSummary['paymentMethod'];
  due: Dated<Due> | null;
}

/** Rows of a name and a value, under each heading. */
type Sections = Record<string, Record<string, string>>;

function sectionsOf({ trip, method, due }: Settled, language: Lang): Sections {
  const words = WORDS[language];
  const { lines, total, iva } = receiptOf(trip);
  const date = addSeconds(
    trip.endedAt ?? trip.requestedAt,
    trip.utcOffsetMin * 60
  ).toLocaleString(`${language}-MX`, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return {
    [words.trip]: {
      [words.date]: date,
      [words.from]: trip.pickup.address,
      [words.to]: trip.dropoff.address,
      ...(trip.completedAt && {
        [words.co2]: `${trip.co2OffsetKg.toFixed(2)} kg`,
      }),
      [words.number]: trip.id,
    },
    [words.fare]: {
      ...Object.fromEntries(
        lines.map(({ name, amount }) => [name[language], exactPesos(amount)])
      ),
      [words.total]: exactPesos(total),
      [words.iva]: exactPesos(iva),
      [words.method]: nameOfMethod(method, language),
    },
    ...(due && {
      [words.due]: {
        CLABE: due.transfer.clabe,
        [words.beneficiary]: due.transfer.beneficiary,
        [words.amount]: exactPesos(due.amount),
        [words.reference]: due.transfer.reference,
      },
    }),
  };
}

const asText = (sections: Sections) =>
  Object.entries(sections).map(([heading, rows]) =>
    [
      heading,
      ...Object.entries(rows).map((row) => oneLine(row.join(': '))),
    ].join('\n')
  );

const htmlRow = ([name, value]: [string, string]) => `<tr>
  <td style="padding:4px 16px 4px 0;color:#4B5563">${escapeHtml(name)}</td>
  <td align="right" style="padding:4px 0">${escapeHtml(value)}</td></tr>`;

const asHtml = (sections: Sections) =>
  Object.entries(sections).map(
    ([heading, rows]) => `
    <h2 style="font-size:16px;margin:24px 0 8px">${heading}</h2>
    <table width="100%" cellspacing="0" style="font-size:14px">${Object.entries(rows).map(htmlRow).join('')}</table>`
  );

export function receiptMail(settled: Settled, language: Lang) {
  const { title, footer } = WORDS[language];
  const sections = sectionsOf(settled, language);
  const total = pesos(receiptOf(settled.trip).total);
  return {
    subject: `${title}: ${total}`,
    text: [title, ...asText(sections), footer].join('\n\n'),
    html: `<div lang="${language}" style="max-width:480px;margin:auto;padding:20px;font:14px system-ui,sans-serif;color:#111827">
      <h1 style="font-size:22px">${title}</h1>
      <p style="margin:0;padding:20px;border-radius:16px;background:#F0FDF4;color:#047857;font-size:28px;font-weight:bold">${total}</p>
      ${asHtml(sections).join('')}
      <p style="margin-top:24px;color:#4B5563">${footer}</p></div>`,
  };
}
