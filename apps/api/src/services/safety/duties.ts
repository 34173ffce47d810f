// What sharing and safety do unasked, for the lists that run them.
import { closeExpiredLinks, windDownSharing } from '../sharing/expiry';
import { emergencyLinkJob, shareLinkJob } from '../sharing/texted-links';
import {
  shareAutomatically,
  tellParcelRecipient,
} from '../sharing/unasked-links';
import { alertMailJob, alertTextJob } from './alerts';
import { issuePin } from './boarding-pin';
import { escalateCheckIns } from './check-ins';
import {
  arrivalReminderJob,
  checkInJob,
  driverArrivedJob,
  tellOfDriverArrival,
  watcherQuestionJob,
} from './passenger-texts';
import { awaitSafeArrival, remindOfArrival } from './safe-arrival';

export const SAFETY_CONSEQUENCES = [
  issuePin,
  shareAutomatically,
  tellOfDriverArrival,
  tellParcelRecipient,
  awaitSafeArrival,
  windDownSharing,
];

export const SAFETY_DEADLINES = [
  escalateCheckIns,
  remindOfArrival,
  closeExpiredLinks,
];

export const SAFETY_JOBS = [
  alertMailJob,
  alertTextJob,
  arrivalReminderJob,
  checkInJob,
  driverArrivedJob,
  emergencyLinkJob,
  shareLinkJob,
  watcherQuestionJob,
];
