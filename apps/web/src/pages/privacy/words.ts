// The privacy notice's text. docs/privacy.md holds the facts behind it.
import { inPageLanguage } from '../../language';

export const WORDS = inPageLanguage({
  es: {
    title: 'Aviso de privacidad',
    controller: 'Responsable de tus datos',
    retry: 'Reintentar',
    deleteAccount: 'Eliminar mi cuenta',
    sections: [
      {
        heading: 'Qué datos usamos',
        paragraphs: [
          'Tu celular, tu nombre y, si nos los das, tu correo, tus lugares guardados, tus preferencias y lo que nos escribes.',
          'El origen, el destino y el recorrido de cada viaje. La ubicación de tu celular, solo con tu permiso y con la app abierta.',
          'El nombre y el celular de tus contactos de emergencia y de quienes reciben tus paquetes. Avísales antes de dárnoslos.',
          'Tus pagos, y la marca y los últimos cuatro dígitos de tu tarjeta. El número completo lo recibe PayPal, nunca nosotros. Al agregar un método de pago consientes que usemos esos datos para cobrarte.',
        ],
      },
      {
        heading: 'Para qué',
        paragraphs: [
          'Para cotizar, realizar y cobrar tus viajes, cuidarte en ellos, darte soporte y llevar nuestra contabilidad. No vendemos tus datos ni los usamos para publicidad.',
        ],
      },
      {
        heading: 'Quién más los recibe',
        paragraphs: [
          'Tu conductor ve tu primer nombre, tu ruta y tu música, pero no tu número. Quien abre un enlace de tu viaje ve tu primer nombre y dónde va el auto; si pides ayuda, también dónde estás tú.',
          'Tu empresa ve los viajes que cargas a su cuenta, con tu nombre, tu celular, el origen y el destino.',
          'PayPal procesa los pagos con tarjeta y con PayPal. Tu compañía telefónica entrega los SMS. Apple o Google dibujan el mapa de la app, y Google recibe los informes de fallas, sin tus datos personales.',
          'Una autoridad, solo cuando la ley nos obliga.',
        ],
      },
      {
        heading: 'Cuánto tiempo los guardamos',
        paragraphs: [
          'Mientras tengas tu cuenta. Al eliminarla borramos tus datos y conservamos, sin tu nombre, el importe, la fecha, la distancia y la ciudad de cada viaje.',
          'Si queda algo por pagar, guardamos hasta que se pague una huella cifrada de tu número, para ligar el adeudo a él.',
        ],
      },
      {
        heading: 'Tus derechos',
        paragraphs: [
          'Puedes acceder a tus datos, rectificarlos, cancelarlos u oponerte a su uso (derechos ARCO), limitar ese uso y retirar tu consentimiento. Hazlo desde Cuenta, en la app, o escribe al correo de arriba con tu nombre, tu celular y lo que pides.',
          'Respondemos en un máximo de 20 días hábiles, y cumplimos en 15 más. También puedes acudir a la Secretaría Anticorrupción y Buen Gobierno.',
        ],
      },
      {
        heading: 'Cambios a este aviso',
        paragraphs: ['Publicamos cada cambio en esta página.'],
      },
    ],
  },
  en: {
    title: 'Privacy notice',
    controller: 'Who answers for your data',
    retry: 'Retry',
    deleteAccount: 'Delete my account',
    sections: [
      {
        heading: 'What we use',
        paragraphs: [
          'Your mobile number, your name and, if you give them to us, your email, saved places, preferences and what you write to us.',
          "Each trip's pickup, destination and route. Your phone's location, only with your permission and while the app is open.",
          'The name and number of your emergency contacts and of those who receive your parcels. Tell them before you give us these.',
          "Your payments, and your card's brand and last four digits. The full number goes to PayPal, never to us. By adding a payment method you consent to our using these to charge you.",
        ],
      },
      {
        heading: 'What for',
        paragraphs: [
          "To quote, provide and charge for your trips, keep you safe on them, support you and keep our accounts. We don't sell your data or use it for advertising.",
        ],
      },
      {
        heading: 'Who else receives it',
        paragraphs: [
          'Your driver sees your first name, route and music, but not your number. Whoever opens a link to your trip sees your first name and where the car is; if you ask for help, also where you are.',
          'Your company sees the trips that you charge to its account, with your name, number, pickup and destination.',
          "PayPal processes card and PayPal payments. Your carrier delivers our texts. Apple or Google draws the app's map, and Google receives crash reports, without your personal data.",
          'An authority, only when the law requires it.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          "For as long as you have your account. When you delete it we erase your data, and keep each trip's amount, date, distance and city, without your name.",
          'If anything is left to pay, we keep a coded fingerprint of your number until it is paid, to tie the debt to that number.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          "You may access, correct or cancel your data or object to its use (Mexico's ARCO rights), limit that use, and withdraw your consent. Do so under Account in the app, or write to the address above with your name, your number and your request.",
          'We answer within 20 business days, and act within 15 more. You may also turn to the Secretaría Anticorrupción y Buen Gobierno.',
        ],
      },
      {
        heading: 'Changes to this notice',
        paragraphs: ['We publish every change on this page.'],
      },
    ],
  },
});
