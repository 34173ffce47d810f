// Migrations in order. A released one is never edited: add another.
import { accounts } from './010-accounts';
import { cities } from './020-cities';
import { map } from './030-map';
import { trips } from './040-trips';
import { payments } from './050-payments';
import { safety } from './060-safety';
import { support } from './070-support';
import { savedPlaces } from './071-saved-places';
import { history } from './072-history';
import { operatorConsole } from './080-console';

export const MIGRATIONS: Record<string, string> = {
  '010-accounts': accounts,
  '020-cities': cities,
  '030-map': map,
  '040-trips': trips,
  '050-payments': payments,
  '060-safety': safety,
  '070-support': support,
  '071-saved-places': savedPlaces,
  '072-history': history,
  '080-console': operatorConsole,
};
