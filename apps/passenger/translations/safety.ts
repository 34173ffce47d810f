// The PIN, check-ins, arriving, calls and Emergency.

export const es = {
  title: 'Seguridad',
  offline: 'Podrás hacer cambios cuando vuelva la conexión.',
  pin: 'PIN para subir',
  pinHint:
    'El viaje solo empieza si le dices tu PIN al conductor. Aplica a todos tus viajes.',
  sayPin: 'Di este PIN al subir',
  call: 'Llamar',
  callDriver: 'Llamar al conductor',
  dialYourself: 'No pudimos abrir el teléfono. Marca al {{phone}}.',
  noMessagesApp: 'No pudimos abrir tus mensajes.',
  allWell: '¿Todo bien?',
  because: {
    watcher: 'Te lo pregunta alguien que sigue tu viaje.',
    off_route:
      'Tu auto salió de la ruta. Si no respondes en 3 minutos, avisamos al equipo de Ohtli.',
    standstill:
      'Tu auto lleva un rato detenido. Si no respondes en 3 minutos, avisamos al equipo de Ohtli.',
  },
  yesAllWell: 'Todo bien',
  needHelp: 'Necesito ayuda: llamar al 911',
  someoneFollows: 'Alguien sigue tu viaje',
  tellThem: 'Avísale que ya llegaste',
  arrivedSafely: 'Llegué bien',
  arrivalTold: 'Quien te sigue ya puede ver que llegaste bien',
  notSafe: 'No me siento a salvo',
  emergency: 'Emergencia',
  call911: 'Llamar al 911',
  alert: {
    none: {
      title: '¿Estás en peligro?',
      text: 'Al llamar al 911 desde aquí, también avisamos al equipo de Ohtli y a tus contactos de emergencia.',
    },
    unsent: {
      title: 'Tu alerta aún no llega a Ohtli',
      text: 'Deja la app abierta: seguimos intentando. La llamada y los SMS funcionan sin datos.',
    },
    open: {
      title: 'Ohtli recibió tu alerta',
      text: 'Sigue activa aunque termine el viaje.',
    },
  },
  keepAppOpen:
    'Con la app abierta, nuestro equipo y quien te sigue ven dónde estás.',
  seeOptions: 'Toca para llamar o mandar un SMS.',
  whatToSay: 'Qué decir al 911',
  facts: {
    plate: 'Placas',
    vehicle: 'Vehículo',
    driver: 'Conduce',
    position: 'Tu ubicación',
    destination: 'Destino',
  },
  textForHelp: 'Pide ayuda por SMS',
  textHint: 'El mensaje ya está escrito y no usa datos.',
  chooseRecipient: 'Elegir a quién',
  text: {
    help: 'Necesito ayuda. Voy en un viaje de Ohtli.',
    vehicle: '{{vehicleMake}} {{vehicleColor}}, placas {{plate}}.',
    position: 'Estoy en {{position}}.',
  },
};

export const en: typeof es = {
  title: 'Safety',
  offline: 'You can make changes once you are back online.',
  pin: 'Boarding PIN',
  pinHint:
    'The ride starts only if you tell the driver your PIN. It applies to all your rides.',
  sayPin: 'Say this PIN to board',
  call: 'Call',
  callDriver: 'Call driver',
  dialYourself: "We couldn't open the dialer. Dial {{phone}}.",
  noMessagesApp: "We couldn't open your messages.",
  allWell: 'Is everything OK?',
  because: {
    watcher: 'Someone following your trip is asking.',
    off_route:
      "Your car left its route. If you don't answer within 3 minutes, we alert the Ohtli team.",
    standstill:
      "Your car has been stopped for a while. If you don't answer within 3 minutes, we alert the Ohtli team.",
  },
  yesAllWell: 'All OK',
  needHelp: 'I need help: call 911',
  someoneFollows: 'Your trip is shared',
  tellThem: 'Tell them you arrived',
  arrivedSafely: 'I arrived safely',
  arrivalTold: 'They can now see that you arrived safely',
  notSafe: "I don't feel safe",
  emergency: 'Emergency',
  call911: 'Call 911',
  alert: {
    none: {
      title: 'Are you in danger?',
      text: 'Calling 911 from here also alerts the Ohtli team and your emergency contacts.',
    },
    unsent: {
      title: "Your alert hasn't reached Ohtli yet",
      text: 'Keep the app open: we keep trying. Calls and texts work without data.',
    },
    open: {
      title: 'Ohtli has your alert',
      text: 'It stays open even if the trip ends.',
    },
  },
  keepAppOpen:
    'While the app is open, our team and whoever has your link see where you are.',
  seeOptions: 'Tap to call or send a text.',
  whatToSay: 'What to tell 911',
  facts: {
    plate: 'Plate',
    vehicle: 'Vehicle',
    driver: 'Driver',
    position: 'Your position',
    destination: 'Destination',
  },
  textForHelp: 'Text for help',
  textHint: 'The message is already written, and needs no data.',
  chooseRecipient: 'Choose someone',
  text: {
    help: "I need help. I'm on an Ohtli trip.",
    vehicle: '{{vehicleMake}} {{vehicleColor}}, plate {{plate}}.',
    position: "I'm at {{position}}.",
  },
};
