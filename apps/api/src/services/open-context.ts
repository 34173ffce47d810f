// Connects everything that the services are handed.
import { Bus } from '../database/bus';
import { openDatabase } from '../database/connection';
import { JobQueue } from '../database/job-queue';
import { migrateDatabase } from '../database/migrate';
import { StreetMap } from '../maps/street-map';
import { Background } from '../utils/background';
import { CityDirectory } from './cities/city-directory';
import type { Context, ServerParts } from './context';
import { Tracker } from './dispatch/tracker';

export async function openContext(parts: ServerParts): Promise<Context> {
  const { settings, log, clock } = parts;
  const db = await openDatabase(settings.DATABASE_URL, {
    // A machine that dies closes no connection, and would keep its locks for hours.
    idle_in_transaction_session_timeout: 10_000,
  });
  await migrateDatabase(db);
  const map = await StreetMap.open(db, settings.MAP_DIR);
  if (!map.ready) log.warn('There is no map. Run map:import, then restart.');

  const background = new Background(log);
  const bus = new Bus(db, settings.DATABASE_URL, background);
  const jobs = new JobQueue(db, log);
  const cities = new CityDirectory(db);
  const tracker = new Tracker(db, clock.now());

  const reloadCities = () =>
    background.run('Loading cities', () => cities.load());
  bus.on('cities', reloadCities);
  bus.on('gap', reloadCities);
  background.every(
    1000,
    'Loading cities',
    () => cities.failed && cities.load()
  );
  bus.on('shift', ({ driverId }) => tracker.forgetLeg(driverId));
  bus.on('gap', () => tracker.resume(clock.now()));

  await jobs.start();
  await bus.start();
  await cities.load();
  return { ...parts, db, bus, jobs, background, map, cities, tracker };
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.background.stop();
  await ctx.tracker.save();
  await ctx.jobs.close();
  await ctx.bus.close();
  await ctx.db.close();
}
