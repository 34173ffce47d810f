// The simulated fleet. It stands in for the driver app and its back office.
import { isUnroutable } from '@ohtli/api/maps/roads';
import { routeInTraffic } from '@ohtli/api/services/cities/traffic';
import type { Context } from '@ohtli/api/services/context';
import { METRES_PER_DEGREE, type LatLng } from '@ohtli/contract';
import { DEMO_DRIVERS, type DemoDriver } from '../../../demo/drivers';
import { apiClient } from '../api-client';
import type { FleetOrders } from './orders';
import { SimulatedDriver, type Surroundings } from './simulated-driver';

const TICK_MS = 250;
const WANDER_DEGREES = 450 / METRES_PER_DEGREE;

const somewhereNear = ({ lat, lng }: LatLng) => ({
  lat: lat + (Math.random() * 2 - 1) * WANDER_DEGREES,
  lng: lng + (Math.random() * 2 - 1) * WANDER_DEGREES,
});

const surroundingsOf = (ctx: Context, serverUrl: string): Surroundings => ({
  serverUrl,
  onError: (err) => ctx.log.warn({ err }, 'A simulated driver failed'),
  hearPin: async (tripId) =>
    (await ctx.db.trips.findByPk(tripId))?.boardingPin ?? undefined,
  async wander(from, home) {
    try {
      const route = await ctx.map.roads.drive(from, somewhereNear(home));
      const city = ctx.cities.at(home);
      return city && routeInTraffic(route, city, ctx.clock.now());
    } catch (error) {
      if (isUnroutable(error)) return undefined;
      throw error;
    }
  },
});

export class Fleet {
  orders: FleetOrders = { mode: 'off', speed: 20 };
  private drivers?: Promise<SimulatedDriver[]>;
  private ticker?: NodeJS.Timeout;

  constructor(
    private readonly ctx: Context,
    private readonly serverUrl: string
  ) {}

  get movingDriverIds(): string[] {
    if (this.orders.mode !== 'drive') return [];
    return DEMO_DRIVERS.map(({ profile }) => profile.id);
  }

  /** Resolves once every driver is online, or offline. */
  async command({
    mode,
    speed = this.orders.speed,
  }: Pick<FleetOrders, 'mode'> & Partial<FleetOrders>) {
    this.orders = { mode, speed };
    const online = mode !== 'off';
    if (online) this.drivers ??= this.hireAll();
    const drivers = (await this.drivers) ?? [];
    await Promise.all(drivers.map((driver) => driver.setOnline(online)));
  }

  async stop(): Promise<void> {
    const drivers = (await this.drivers) ?? [];
    clearInterval(this.ticker);
    await Promise.all(drivers.map((driver) => driver.stop()));
  }

  private async hireAll(): Promise<SimulatedDriver[]> {
    const hired = await Promise.all(
      DEMO_DRIVERS.map((each) => this.hire(each))
    );
    const drivers = hired.filter((driver) => driver !== undefined);
    this.ticker = setInterval(() => {
      if (this.orders.mode === 'off') return;
      for (const driver of drivers) driver.tick(TICK_MS / 1000, this.orders);
    }, TICK_MS);
    return drivers;
  }

  /** Nobody, if the map or the city has no place for this driver. */
  private async hire({ home, vehicleCode, profile }: DemoDriver) {
    const { ctx, serverUrl } = this;
    const type = ctx.cities
      .at(home)
      ?.vehicleTypes.find(({ code }) => code === vehicleCode);
    if (
      !type ||
      !ctx.map.covers(home) ||
      !(await ctx.map.roads.streetNamesAt(home))
    )
      return undefined;

    const { id } = profile;
    const backOffice = apiClient(serverUrl, ctx.settings.PARTNER_KEY);
    await backOffice('publishDriver', {
      ...profile,
      vehicleTypeId: type.id,
      photoUrl: `${ctx.settings.PUBLIC_URL}/dev/portraits/${id}.svg`,
    });
    const { token } = await backOffice('issueDriverToken', { id });
    // After a restart, a car on a trip carries on from where it was.
    const onTrip = await ctx.tracker.legOf(id);
    const { lat, lng } = (onTrip && (await ctx.tracker.latestFix(id))) ?? home;
    return new SimulatedDriver(surroundingsOf(ctx, serverUrl), token, home, {
      lat,
      lng,
      heading: 0,
    });
  }
}
