// Names a dropped pin as one would tell it to a driver.
import { metresBetween, offsetM, type LatLng } from '@ohtli/contract';
import type { Neighbour } from '../../database/queries/places';
import type { Described } from './found';
import { briefly, streetPair } from './street-names';

export const PIN_SURROUNDINGS_M = 400;
const AT_THE_DOOR_M = 20;
const AT_THE_CORNER_M = 30;
// A well-known place is a large one, and names its whole frontage.
const LANDMARK_REACH_M = 60;

function onOppositeSides(pin: LatLng, first: LatLng, second: LatLng): boolean {
  const [[x1, y1], [x2, y2]] = [offsetM(pin, first), offsetM(pin, second)];
  return x1 * x2 + y1 * y2 < 0;
}

function byCrossStreets(
  pin: LatLng,
  street: string,
  corners: Neighbour[]
): Pick<Described, 'kind' | 'name'> {
  const [nearest] = corners;
  if (!nearest) return { kind: 'street', name: street };
  if (metresBetween(pin, nearest) <= AT_THE_CORNER_M)
    return { kind: 'corner', name: streetPair(street, nearest.name) };
  const other = corners.find(
    (corner) =>
      corner.name !== nearest.name && onOppositeSides(pin, nearest, corner)
  );
  const block = other
    ? `entre ${streetPair(nearest.name, other.name)}`
    : `cerca de ${briefly(nearest.name)}`;
  return { kind: 'street', name: `${briefly(street)}, ${block}` };
}

/**
 * In Spanish whatever her language, since the driver reads it. `kerbNames` are
 * those of the road where the car will stop.
 */
export function namePin(
  pin: LatLng,
  kerbNames: string[],
  neighbours: Neighbour[]
): Described {
  const around = neighbours
    .map((each) => ({ ...each, metres: metresBetween(pin, each) }))
    .sort((a, b) => a.metres - b.metres);
  const onKerb = around.filter(({ streetNames }) =>
    streetNames.some((name) => kerbNames.includes(name))
  );
  const street = onKerb[0]?.streetNames[0] ?? kerbNames[0];
  const onStreet = onKerb.filter(
    ({ streetNames }) => streetNames[0] === street
  );
  const house = onStreet.find(
    ({ kind, metres }) => kind === 'address' && metres <= AT_THE_DOOR_M
  );

  function address(): Pick<Described, 'kind' | 'name'> {
    if (street && house)
      return { kind: 'address', name: `${briefly(street)} ${house.name}` };
    if (street)
      return byCrossStreets(
        pin,
        street,
        onStreet.filter(({ kind }) => kind === 'corner')
      );
    const corner = around.find(({ kind }) => kind === 'corner');
    const name = corner
      ? `Cerca de ${streetPair(corner.streetNames[0] ?? '', corner.name)}`
      : 'Calle sin nombre';
    return { kind: 'street', name };
  }

  const here = {
    ...pin,
    ...address(),
    neighbourhood: around[0]?.neighbourhood,
  };
  const landmark = around.find(
    ({ prominence, metres }) =>
      prominence > 0 &&
      metres <= AT_THE_DOOR_M / 2 + prominence * LANDMARK_REACH_M
  );
  return landmark
    ? { ...here, kind: landmark.kind, name: `${landmark.name}, ${here.name}` }
    : here;
}
