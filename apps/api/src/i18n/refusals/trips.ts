// Refusals about quotes, trips and offers.

export const tripRefusals = {
  outside_service_area: {
    status: 422,
    es: 'Fuera del área de servicio',
    en: 'Outside service area',
  },
  no_street_nearby: {
    status: 422,
    es: 'No hay una calle cerca de ese punto. Elige otro.',
    en: 'There is no street near that point. Choose another.',
  },
  no_route: {
    status: 422,
    es: 'No encontramos una ruta entre esos puntos.',
    en: 'We found no route between those points.',
  },
  same_place: {
    status: 422,
    es: 'El destino es el mismo que el origen.',
    en: 'The destination is the same as the pickup.',
  },
  outside_booking_window: {
    status: 422,
    es: 'Programa con al menos 30 minutos y hasta 7 días de anticipación.',
    en: 'Book at least 30 minutes and at most 7 days ahead.',
  },
  vehicle_type_unavailable: {
    status: 422,
    es: 'Ese tipo de vehículo no está disponible aquí.',
    en: 'That vehicle type is not available here.',
  },
  quote_expired: {
    status: 409,
    es: 'El precio venció. Confirma el nuevo precio.',
    en: 'The fare expired. Confirm the new fare.',
  },
  payment_method_unknown: {
    status: 422,
    es: 'Elige otro método de pago.',
    en: 'Choose another payment method.',
  },
  payment_method_not_accepted: {
    status: 422,
    es: 'Ese método de pago no se acepta en {city}.',
    en: 'That payment method is not accepted in {city}.',
  },
  trip_in_progress: {
    status: 409,
    es: 'Ya tienes un viaje en curso.',
    en: 'You already have a trip under way.',
  },
  too_many_bookings: {
    status: 409,
    es: 'Puedes tener hasta {limit} viajes programados.',
    en: 'You can have up to {limit} scheduled trips.',
  },
  wrong_trip_status: {
    status: 409,
    es: 'El viaje cambió y eso ya no es posible.',
    en: 'The trip has changed, and that is no longer possible.',
  },
  fee_changed: {
    status: 409,
    es: 'Cancelar ahora cuesta {fee}.',
    en: 'Cancelling now costs {fee}.',
  },
  already_rated: {
    status: 409,
    es: 'Ya calificaste este viaje.',
    en: 'You already rated this trip.',
  },
  rating_closed: {
    status: 409,
    es: 'Solo puedes calificar un viaje terminado, hasta 7 días después.',
    en: 'You can rate only a completed trip, for up to 7 days.',
  },
  offer_closed: {
    status: 409,
    es: 'Esa oferta ya no está disponible.',
    en: 'That offer is no longer open.',
  },
};
