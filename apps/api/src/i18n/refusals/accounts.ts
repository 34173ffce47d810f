// Refusals about signing in, the profile and deleting an account.

export const accountRefusals = {
  code_wrong: {
    status: 400,
    es: 'El código no es correcto.',
    en: 'That code is not right.',
  },
  code_expired: {
    status: 400,
    es: 'Ese código ya no sirve. Pide uno nuevo.',
    en: 'That code no longer works. Ask for a new one.',
  },
  code_too_soon: {
    status: 429,
    es: 'Ya te enviamos un código. Puedes pedir otro cada 30 segundos.',
    en: 'We already sent you a code. You can ask for one every 30 seconds.',
  },
  too_many_codes: {
    status: 429,
    es: 'Llegaste al límite de {limit} códigos por hora. Inténtalo más tarde.',
    en: 'You reached the limit of {limit} codes an hour. Try again later.',
  },
  too_many_texts: {
    status: 429,
    es: 'Llegaste al límite de {limit} SMS por día.',
    en: 'You reached the limit of {limit} texts a day.',
  },
  too_many_foreign_texts: {
    status: 429,
    es: 'Por ahora no podemos enviar más SMS al extranjero. Inténtalo más tarde.',
    en: 'We cannot text foreign numbers right now. Try again later.',
  },
  text_not_sent: {
    status: 503,
    es: 'No pudimos enviar el SMS. Inténtalo de nuevo.',
    en: 'We could not send the text. Try again.',
  },
  too_many_contacts: {
    status: 409,
    es: 'Puedes tener hasta {limit} contactos de emergencia.',
    en: 'You can have up to {limit} emergency contacts.',
  },
  place_unnamed: {
    status: 400,
    es: 'Ponle un nombre a este lugar.',
    en: 'Give this place a name.',
  },
  too_many_places: {
    status: 409,
    es: 'Puedes guardar hasta {limit} lugares, además de casa y trabajo.',
    en: 'You can save up to {limit} places besides home and work.',
  },
  trip_active: {
    status: 409,
    es: 'Tienes un viaje en curso. Podrás eliminar tu cuenta cuando termine.',
    en: 'You have a trip under way. You can delete your account once it ends.',
  },
  no_account: {
    status: 404,
    es: 'Este celular no tiene una cuenta de Ohtli.',
    en: 'This number has no Ohtli account.',
  },
};
