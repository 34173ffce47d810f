// A passenger who has trips behind her.
import { SPOTS } from '../../dev/demo/spots';
import { newDriver } from './people';
import type { TestServer } from './server';

export async function completeRide(server: TestServer, passenger, ride = {}) {
  const driver = await newDriver(server);
  const { id } = await passenger.request(ride);
  await driver.driveTo('completed');
  await driver.call('goOffline');
  return passenger.call('getTrip', { id });
}

export async function cancelRide(passenger, address: string) {
  const { id } = await passenger.request({
    dropoff: { ...SPOTS.angel, address },
  });
  return passenger.call('cancelTrip', { id, acceptedFee: 0 });
}
