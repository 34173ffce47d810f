// Welcome and the code.

export const es = {
  promise: 'El precio que ves es el que pagas.',
  followed: 'Tu familia te sigue en vivo',
  phone: 'Tu número de celular',
  phonePlaceholder: '10 dígitos',
  phoneHint:
    'Te enviaremos un código por SMS. Si tu número es de otro país, empieza con +.',
  sendCode: 'Enviar código',
  consent: 'Al continuar aceptas el',
  privacyNotice: 'aviso de privacidad',
  codeTitle: 'Escribe tu código',
  codeSentTo: 'Lo enviamos por SMS al {{phone}}.',
  code: 'Código de 6 dígitos',
  verify: 'Verificar',
  resend: 'Reenviar código',
  resendIn: 'Reenviar código en {{seconds}} s',
  resent: 'Te enviamos un código nuevo.',
};

export const en: typeof es = {
  promise: 'The fare you see is the fare you pay.',
  followed: 'Your family can follow along',
  phone: 'Your mobile number',
  phonePlaceholder: '10 digits',
  phoneHint:
    "We'll text you a code. If your number is from another country, start with +.",
  sendCode: 'Send code',
  consent: 'By continuing you accept the',
  privacyNotice: 'privacy notice',
  codeTitle: 'Enter your code',
  codeSentTo: 'We texted it to {{phone}}.',
  code: '6-digit code',
  verify: 'Verify',
  resend: 'Resend code',
  resendIn: 'Resend code in {{seconds}} s',
  resent: 'We sent you a new code.',
};
