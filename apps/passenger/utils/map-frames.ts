// What a map shows when nothing says where she is.

export const ZOCALO = { lat: 19.4326, lng: -99.1332 };

export const CENTRAL_MEXICO_CITY = [ZOCALO, { lat: 19.41, lng: -99.18 }];
