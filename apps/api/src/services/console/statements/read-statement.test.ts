import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { Refusal } from '../../../errors/refusal';
import { MOST_STATEMENT_LINES } from './movements';
import { readStatement } from './read-statement';

const now = new Date('2027-01-07T18:00:00Z');
const DEPOSITS = [
  ['2027-01-05', '4830917', 7400],
  ['2027-01-05', '7702458', 125_000],
  ['2027-01-06', '9164023', 11_800],
];

const read = (file, clues = {}) =>
  readStatement(Buffer.from(file), { now, ...clues }).deposits.map(
    ({ date, reference, amount }) => [date, reference, amount]
  );

const HEADER = 'Fecha,Referencia,Concepto,Abono\n';

const EXPORTS = {
  'pipes, with dashes for no amount': [
    'FECHA|REFERENCIA|DESCRIPCIÓN|DEPÓSITOS|RETIROS|SALDO',
    '05/01/2027|0004830917|SPEI RECIBIDO|$74.00|-|$10,074.00',
    '05/01/2027|0007702458|SPEI RECIBIDO|$1,250.00|-|$11,324.00',
    '',
    '06/01/2027|0000000000|COMISIÓN|-|$118.00|$11,206.00',
    '06/01/2027|0009164023|SPEI RECIBIDO|$118.00|-|$11,324.00',
    '||TOTAL|$1,442.00|$118.00|',
  ],
  'one amount and a column for its sign': [
    'Fecha,Hora,Descripcion,Cargo/Abono,Importe,Saldo,Referencia,Concepto',
    "'05012027',09:14,ABONO TRANSFERENCIA SPEI,+,74.00,10074.00,4830917,OHTLI",
    `'05012027',18:40,ABONO TRANSFERENCIA SPEI,+,"1,250.00",11324.00,7702458,viaje`,
    "'06012027',07:02,PAGO TRANSFERENCIA SPEI,-,118.00,11206.00,9164023,devolucion",
    "'06012027',11:55,ABONO TRANSFERENCIA SPEI,+,118.00,11324.00,9164023,pago",
  ],
  'tabs under a title, with the reference inside the text': [
    'Detalle de movimientos',
    'Cuenta: 0000000001',
    '',
    'Día\tConcepto / Referencia\tcargo\tAbono\tSaldo',
    '05-01-2027\tSPEI RECIBIDOBANORTE/0112233445 072 4830917OHTLI VIAJE\t\t74.00\t10,074.00',
    '05-01-2027\tSPEI RECIBIDOSANTANDER/0155667788 014 77024582do viaje\t\t1,250.00\t11,324.00',
    '06-01-2027\tCOMISIÓN POR MANEJO DE CUENTA\t118.00\t\t11,206.00',
    '06-01-2027\tSPEI RECIBIDOAZTECA/0199001122 127 9164023pago\t\t118.00\t11,324.00',
    'Generado el 07/01/2027',
  ],
};

for (const [shape, lines] of Object.entries(EXPORTS)) {
  test(`it reads ${shape}, in any encoding`, () => {
    for (const text of ['\n', '\r\n', '\r'].map((end) => lines.join(end))) {
      for (const file of [
        text,
        `\ufeff${text}`,
        Buffer.from(text, 'latin1'),
        // Opened in the wrong encoding, and saved so.
        Buffer.from(text, 'latin1').toString(),
        Buffer.from(text).toString('latin1'),
        Buffer.from(`\ufeff${text}`, 'utf16le'),
      ]) {
        assert.deepEqual(read(file), DEPOSITS);
      }
    }
  });

  test(`it reads ${shape}, opened as one column and saved so`, () => {
    const rows = lines.map((line) => [line]);
    for (const quoted of [false, true])
      assert.deepEqual(read(stringify(rows, { quoted })), DEPOSITS);
  });
}

test('saving it again in a spreadsheet changes nothing', () => {
  const saving = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    quoted: fc.boolean(),
    locale: fc.constantFrom('es-MX', 'de-DE'),
    dates: fc.constantFrom(
      ['5/1/27', '6/1/27'],
      ['1/5/2027', '1/6/2027'],
      ['5012027', '6012027'],
      ['46392', '46393'],
      ['05-ene-27', '06-ene-27'],
      ['Jan 5, 2027', 'Jan 6, 2027'],
      ['2027-01-05 00:00:00', '2027-01-06T09:14']
    ),
    reference: fc.constantFrom(
      (digits) => `="000${digits}"`,
      (digits) => `${digits}.00`,
      (digits) => Number(digits).toLocaleString('es-MX'),
      (digits) => Number(digits).toExponential()
    ),
  });
  fc.assert(
    fc.property(saving, ({ locale, dates, reference, ...dialect }) => {
      const rows = DEPOSITS.map(([date, digits, amount]) => [
        dates[Number(date.endsWith('6'))],
        reference(digits),
        (amount / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
        '',
      ]);
      assert.deepEqual(
        read(
          stringify(
            [['Fecha', 'Referencia', 'Abono', ''], ...rows, ['', '', '', '']],
            dialect
          )
        ),
        DEPOSITS
      );
    }),
    { seed: 7, numRuns: 300 }
  );
});

test("our reference is found in her text when the bank's own is a date", () => {
  assert.deepEqual(
    read(
      `${HEADER}05/01/2027,5012027,viaje 7702458,1250\n05/01/2027,,efectivo,20`
    ),
    [DEPOSITS[1], ['2027-01-05', null, 2000]]
  );
});

test('a withdrawal is never a deposit, whatever heads the column that says so', () => {
  for (const [heading, credit, debit] of [
    ['Tipo Movimiento', 'ABONO', 'CARGO'],
    ['Operación', 'Depósito', 'Retiro'],
    ['Tipo', 'Ingreso', 'Egreso'],
    ['Abono/Cargo', '+', '-'],
    ['Crédito/Débito', 'Crédito', 'Débito'],
    ['C/A', 'A', 'C'],
    ['+/-', '+', '-'],
  ]) {
    const file = [
      `Fecha,Depositante,${heading},Importe,Referencia,Concepto`,
      `05/01/2027,,${credit},74.00,4830917,retiro`,
      `06/01/2027,,${debit},118.00,9164023,abono`,
    ].join('\n');
    assert.deepEqual(read(file), [DEPOSITS[0]], heading);
  }
});

test('a C with no A beside it may be cargo or crédito, and is asked about', () => {
  assert.throws(
    () => read('Fecha,Naturaleza,Importe,Referencia\n05/01/2027,C,74,4830917'),
    { code: 'statement_bad_sign' }
  );
});

test('a statement reaches its last movement, even a withdrawal', () => {
  const file = Buffer.from(
    'Fecha,Concepto,Importe\n07/01/2027,comisión,-5\n05/01/2027,4830917,74'
  );
  assert.equal(readStatement(file, { now }).reaches, '2027-01-07');
  assert.deepEqual(read(file), [DEPOSITS[0]]);
});

test('dates that may have the month first are asked about', () => {
  const file = `${HEADER}1/5/2027,4830917,,74\n1/6/2027,9164023,,118`;
  const now = new Date('2027-07-01');
  assert.throws(() => read(file, { now }), {
    code: 'statement_dates_ambiguous',
  });
  assert.deepEqual(
    read(file, { now, dateOrder: 'month_first' })[0],
    DEPOSITS[0]
  );
  assert.equal(read(file, { now, dateOrder: 'day_first' })[0][0], '2027-05-01');
});

test('a line that cannot be read for sure is refused by its number', () => {
  const faults = [
    ['statement_bad_date', '31/02/2027,7702458,,74'],
    ['statement_bad_date', ',7702458,,74'],
    ['statement_bad_date', '05/01/2072,7702458,,74'],
    ['statement_bad_amount', '05/01/2027,7702458,,1.250'],
    ['statement_bad_amount', '05/01/2027,7702458,,#####'],
    ['statement_broken_line', '05/01/2027,7702458,,1,250.00'],
    ['statement_broken_line', '05/01/2027;7702458;;1250.00'],
    [
      'statement_broken_line',
      '05/01/2027,7702458,"viaje,74\n06/01/2027,9164023,,118',
    ],
    [
      'statement_broken_line',
      '05/01/2027,7702458,"viaje,74\n06/01/2027,9164023,otro",118',
    ],
  ];
  for (const [code, line] of faults) {
    assert.throws(
      () => read(`${HEADER}05/01/2027,4830917,,74\n${line}`),
      (error) =>
        error.code === code && /line 3/i.test(error.toBody('en').message),
      line
    );
  }
});

test('a file that is no statement, or too long, says so', () => {
  assert.throws(() => read('PK\x03\x04'), { code: 'statement_without_header' });
  assert.throws(() => read(HEADER), { code: 'statement_empty' });
  assert.throws(
    () =>
      read(HEADER + '05/01/2027,4830917,,74\n'.repeat(MOST_STATEMENT_LINES)),
    { code: 'statement_too_long' }
  );
});

test('no text does worse than get refused', () => {
  const scraps = fc.constantFrom(
    ...',;"\'\n-/.0 '.split(''),
    '2027',
    '05',
    '99999',
    'ene',
    HEADER
  );
  fc.assert(
    fc.property(fc.array(scraps, { maxLength: 40, size: 'max' }), (parts) => {
      try {
        for (const [date, , amount] of read(parts.join('')))
          assert.ok(Date.parse(date) && Number.isInteger(amount));
      } catch (error) {
        assert.ok(error instanceof Refusal, error);
      }
    }),
    { seed: 7, numRuns: 1000 }
  );
});
