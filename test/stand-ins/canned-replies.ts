// A canned reply for every call that a passenger or a watcher can make.
import { SPOTS } from '../../dev/demo/spots';
import * as sample from './samples';

const { NOW, idOf, trip, sharedTrip, user } = sample;
const here = { lat: SPOTS.roma.lat, lng: SPOTS.roma.lng };
const thread = { ...sample.ticket, replies: [] };
const url = 'https://ohtli.example';

export const CANNED_REPLIES = {
  requestCode: null,
  verifyCode: { token: 'a-token', user },
  signOut: null,
  getProfile: user,
  saveProfile: user,
  deleteAccount: null,
  deleteAccountByCode: { owed: 0 },
  listContacts: [sample.contact],
  addContact: sample.contact,
  removeContact: null,

  searchPlaces: [sample.place],
  getPlaceAt: {
    ...here,
    name: SPOTS.roma.address,
    address: 'Roma Norte',
    kind: 'corner',
  },
  listRecentPlaces: [SPOTS.zocalo],
  listSavedPlaces: [sample.savedPlace],
  savePlace: sample.savedPlace,
  removeSavedPlace: null,
  getCityAt: sample.city,
  listVehicleTypes: [sample.car],
  listNearbyCars: [{ ...here, heading: 90, key: 'a-car' }],

  createQuotes: {
    route: sample.route,
    quotes: [sample.quote],
    city: sample.city,
  },
  requestTrip: trip,
  listTrips: [],
  getTripTotals: { trips: 0, co2OffsetKg: 0 },
  getTrip: trip,
  cancelTrip: {
    ...trip,
    version: 99,
    status: 'cancelled_by_passenger',
    endedAt: NOW,
  },
  rateTrip: {
    ...trip,
    version: 99,
    status: 'completed',
    completedAt: NOW,
    endedAt: NOW,
    rating: 5,
  },

  listPaymentMethods: [sample.cash],
  listAddableKinds: ['card', 'paypal'],
  beginPaymentSetup: { id: idOf(20), url },
  finishPaymentSetup: {
    ...sample.cash,
    id: idOf(20),
    kind: 'card',
    label: 'Visa',
    last4: '4242',
  },
  chooseDefaultMethod: null,
  removePaymentMethod: null,
  getCardForm: {
    clientId: 'a-client',
    sdkUrl: url,
    purpose: { setupToken: 'a-setup' },
    doneUrl: url,
    cancelUrl: url,
  },
  getTripMoney: { timeline: [], due: null },
  listDues: [],
  payDue: null,

  getSafety: sample.safety,
  saveSafety: sample.safety,
  listGuardedTrips: [],
  answerAllWell: { ...trip, allWellAt: NOW },
  confirmSafeArrival: { ...trip, arrivedSafelyAt: NOW },
  raiseEmergency: { ...trip, emergencyAt: NOW },
  reportOwnPosition: null,

  createShareLink: { id: sample.shareLink.id, url },
  listShareLinks: [sample.shareLink],
  textShareLinks: [sample.shareLink],
  revokeShareLink: null,
  getSharedTrip: sharedTrip,
  getLastStreet: null,
  askIfAllIsWell: { ...sharedTrip, checkInAt: NOW },
  alertOperator: { ...sharedTrip, operatorAlerted: true },

  createTicket: sample.ticket,
  listTickets: [sample.ticket],
  getTicket: thread,
  replyToTicket: thread,
  submitCompanyLead: {
    id: idOf(21),
    companyName: 'Textiles del Valle',
    contactName: user.name,
    contactEmail: 'ana@example.mx',
    fleetSize: 12,
    createdAt: NOW,
  },
  getOperatorFacts: {
    name: 'Ohtli',
    address: 'Orizaba 101',
    privacyEmail: 'privacy@ohtli.example',
    driverApp: { ios: url, android: url },
  },
};
