// Everything that the deletion page says.
import { inPageLanguage } from '../../language';

export const WORDS = inPageLanguage({
  es: {
    title: 'Eliminar tu cuenta',
    terms: [
      'Borramos tu nombre, celular, correo, contactos, direcciones, rutas, métodos de pago y mensajes.',
      'Conservamos, sin tu nombre, el importe, la fecha, la distancia y la ciudad de cada viaje.',
      'Tus viajes programados se cancelan sin costo. Lo que debas sigue ligado a tu número.',
    ],
    phone: 'Tu número de celular',
    sendCode: 'Enviar código',
    codeSent: (phone: string) =>
      `Enviamos un código por SMS al ${phone}. Eliminar tu cuenta no se puede deshacer.`,
    code: 'Código de 6 dígitos',
    confirm: 'Eliminar para siempre',
    anotherCode: 'Pedir otro código',
    done: 'Eliminamos tu cuenta',
    farewell:
      'Gracias por viajar con Ohtli. Si vuelves, empezarás con una cuenta nueva.',
    owed: (amount: string) =>
      `Quedan ${amount} por pagar. El adeudo pasa a cualquier cuenta que abras con este número.`,
  },
  en: {
    title: 'Delete your account',
    terms: [
      'We erase your name, number, email, contacts, addresses, routes, payment methods and messages.',
      "We keep each trip's amount, date, distance and city, without your name.",
      'Scheduled trips are cancelled at no cost. Anything that you owe stays tied to your number.',
    ],
    phone: 'Your mobile number',
    sendCode: 'Send code',
    codeSent: (phone) =>
      `We texted a code to ${phone}. Deleting your account can't be undone.`,
    code: '6-digit code',
    confirm: 'Delete for good',
    anotherCode: 'Ask for another code',
    done: 'Your account is deleted',
    farewell:
      "Thank you for riding with Ohtli. If you come back, you'll start with a new account.",
    owed: (amount) =>
      `${amount} is left to pay. The debt passes to any account that you open with this number.`,
  },
});
