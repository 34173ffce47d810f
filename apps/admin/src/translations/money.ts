// Texts about a trip's money, transfers and companies.
import type { Wording } from './wording';

export const moneyTexts = {
  ledger: {
    title: ['Pago', 'Payment'],
    amount: ['Monto', 'Amount'],
    reference: ['Referencia', 'Reference'],
    due: [
      'Faltan {{amount}}, con la referencia {{reference}}.',
      '{{amount}} is still due, under reference {{reference}}.',
    ],
    refund: ['Reembolsar', 'Refund'],
    refundAbout: [
      'Lo cobrado con tarjeta o PayPal se devuelve solo. Lo demás solo se registra: devuélvelo tú por transferencia, o descuéntalo a la empresa.',
      'What a card or PayPal paid goes back by itself. The rest is only recorded: return it by transfer yourself, or credit the company.',
    ],
    refundLimit: ['Hasta {{amount}}', 'Up to {{amount}}'],
    waive: ['Condonar', 'Waive'],
    waiveAbout: [
      'Ya no se cobrarán los {{amount}} que faltan. No se puede deshacer.',
      'The {{amount}} still due will never be charged. This cannot be undone.',
    ],
    kinds: {
      held: ['Retención', 'Held'],
      renewed: ['Retención renovada', 'Hold renewed'],
      released: ['Retención liberada', 'Hold released'],
      charged: ['Cobro', 'Charged'],
      collected_cash: ['Efectivo recibido', 'Cash collected'],
      billed: ['Cargo a la empresa', 'Billed'],
      owed: ['Adeudo', 'Owed'],
      deposited: ['Depósito', 'Deposited'],
      waived: ['Condonación', 'Waived'],
      refunded: ['Reembolso', 'Refunded'],
      refund_failed: ['Reembolso rechazado', 'Refund failed'],
    },
  },
  transfers: {
    about: [
      'Sube el estado de cuenta, revisa qué coincide y aplícalo. Ningún depósito cuenta dos veces.',
      'Upload the bank statement, see what matches, then apply it. No deposit counts twice.',
    ],
    statement: ['Estado de cuenta', 'Bank statement'],
    file: ['Archivo del banco', "The bank's file"],
    fileHint: [
      'CSV o texto, tal como lo exporta el banco',
      'CSV or text, just as the bank exports it',
    ],
    reaches: ['Movimientos hasta el {{day}}', 'Movements up to {{day}}'],
    late: [
      'Transferencias que ya debían aparecer y no están: {{total}}. Al aplicarlo se vuelven adeudos, así que sube antes los estados de cuenta anteriores.',
      'Transfers that should be in by now and are not: {{total}}. Applying this makes them debts, so upload any earlier statements first.',
    ],
    nothingNew: [
      'No trae nada nuevo que aplicar.',
      'It has nothing new to apply.',
    ],
    noDeposits: [
      'Este estado de cuenta no tiene depósitos.',
      'This statement has no deposits.',
    ],
    apply: ['Aplicar', 'Apply'],
    applied: [
      'Viajes pagados: {{matched}}, por {{amount}}',
      'Trips paid: {{matched}}, for {{amount}}',
    ],
    result: ['Resultado', 'Result'],
    noneWaiting: [
      'Ningún depósito espera revisión.',
      'No deposit is waiting for review.',
    ],
    noDues: ['No hay nada por cobrar que coincida.', 'Nothing due matches.'],
    searchDues: ['Celular, referencia o monto', 'Phone, reference or amount'],
    assign: ['Asignar', 'Assign'],
    assignTitle: [
      'Asignar {{amount}} a un viaje',
      'Assign {{amount}} to a trip',
    ],
    assignAbout: [
      'Si no alcanza, el resto se sigue debiendo. Si sobra, reembolsa la diferencia desde el viaje.',
      'If it falls short, the rest stays due. If it is too much, refund the difference from the trip.',
    ],
    dismiss: ['Descartar', 'Dismiss'],
    dismissAbout: [
      'El depósito de {{amount}} no pagará ningún viaje. No se puede deshacer.',
      'The deposit of {{amount}} will pay no trip. This cannot be undone.',
    ],
    parts: {
      waiting: ['Por revisar', 'To review'],
      dues: ['Por cobrar', 'To collect'],
    },
    dateOrders: {
      day_first: ['Día / mes / año', 'Day / month / year'],
      month_first: ['Mes / día / año', 'Month / day / year'],
    },
    verdicts: {
      matched: ['Coincide', 'Matches'],
      repeated: ['Ya registrado', 'Already recorded'],
      wrong_amount: ['Monto distinto', 'Wrong amount'],
      unknown_reference: ['Referencia desconocida', 'Unknown reference'],
      already_paid: ['Viaje ya pagado', 'Trip already paid'],
      assigned: ['Asignado', 'Assigned'],
      dismissed: ['Descartado', 'Dismissed'],
    },
    dueStates: {
      expected: ['En espera', 'Expected'],
      owed: ['Adeudo', 'Owed'],
      paying: ['Pago en curso', 'Being paid'],
    },
  },
  companies: {
    one: ['Empresa', 'Company'],
    add: ['Abrir cuenta', 'Open account'],
    nameHint: [
      'Sus empleados lo verán como forma de pago.',
      'Its employees see it as a payment method.',
    ],
    search: ['Nombre de la empresa', "The company's name"],
    empty: [
      'Ninguna empresa coincide. Abre una cuenta para vincular a sus empleados.',
      'No company matches. Open an account to link its employees.',
    ],
    since: ['Cliente desde', 'Customer since'],
    rename: ['Cambiar nombre', 'Rename'],
    employee: ['Empleado', 'Employee'],
    employees: ['Empleados', 'Employees'],
    searchEmployees: ['Nombre o celular', 'Name or phone'],
    noEmployees: [
      'Nadie coincide. Vincula a un empleado con su celular.',
      'No one matches. Link an employee by phone.',
    ],
    link: ['Vincular empleado', 'Link employee'],
    linkAbout: [
      'Podrá cargar sus viajes a {{name}}. Ya debe tener cuenta en la app.',
      'They can charge their trips to {{name}}. They must already have an account in the app.',
    ],
    unlink: ['Desvincular', 'Unlink'],
    unlinkAbout: [
      '{{name}} ya no podrá cargar viajes a la empresa. Los que ya pidió se le siguen cargando.',
      '{{name}} can no longer charge trips to the company. Those already requested are still billed.',
    ],
    export: ['Viajes del mes', "A month's trips"],
    exportAbout: [
      'Un renglón por viaje, con su IVA, para la plataforma de gastos.',
      'A line for each trip, with its IVA, for the expense platform.',
    ],
    parts: {
      accounts: ['Cuentas', 'Accounts'],
      leads: ['Solicitudes', 'Leads'],
    },
    contact: ['Contacto', 'Contact'],
    fleetSize: ['Tamaño de flota', 'Fleet size'],
    noLeads: [
      'Aquí llegan las empresas que llenan el formulario de la app.',
      "Companies that fill in the app's form arrive here.",
    ],
    month: ['Mes', 'Month'],
    download: ['Descargar CSV', 'Download CSV'],
  },
} satisfies Wording;
