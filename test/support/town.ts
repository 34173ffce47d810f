// A small invented town with one of everything that makes real maps awkward.
import { METRES_PER_DEGREE } from '@ohtli/contract';
import { encodeExtract } from '../../dev/demo/map/pbf-writer';

/** In metres east and north of a spot in the demo's Mexico City. */
export const at = (east: number, north: number) => ({
  lat: 19.4 + north / METRES_PER_DEGREE,
  lng: -99.16 + east / METRES_PER_DEGREE / Math.cos((19.4 * Math.PI) / 180),
});

export const GUADALAJARA = { lat: 20.67, lng: -103.35 };
const PUEBLA = { lat: 19.04, lng: -98.2 };

export function town({ withGuadalajara = true } = {}) {
  const nodes = [];
  const ways = [];
  const node = (point, tags?) =>
    nodes.push({ id: nodes.length + 1, ...point, tags });
  const nodeAt = (point) =>
    nodes.find(({ lat, lng }) => lat === point.lat && lng === point.lng)?.id ??
    node(point);
  const way = (tags, points) =>
    ways.push({ id: ways.length + 1, tags, refs: points.map(nodeAt) });
  const street = (name, points, tags = {}) =>
    way({ highway: 'residential', name, ...tags }, points);
  const lane = (name, from) =>
    street(name, [from, { ...from, lat: from.lat + 0.002 }]);

  const steps = [0, 200, 400, 600, 800, 1000];
  const avenue = { highway: 'primary' };
  const northward = [
    ['Avenida Insurgentes Sur', avenue],
    ['Calle Orizaba'],
    ['Calle Niños Héroes'],
    ['Avenida Doctor José María Vértiz', avenue],
    ['Calle Orozco y Berra'],
    ['Calle 2'],
  ];
  const eastward = [
    ['Calle Chiapas'],
    ['Avenida Álvaro Obregón', { highway: 'secondary' }],
    ['Avenida 5 de Mayo'],
    ['Xola', { ...avenue, alt_name: 'Eje Vial 4 Sur;Eje 4 Sur' }],
    ['Avenida Paseo de la Reforma', avenue],
    ['Avenida 2'],
  ];
  // As on the real map, a street is a separate way for every block.
  steps.forEach((across, index) => {
    for (const along of steps.slice(1)) {
      const [[column, columnTags], [row, rowTags]] = [
        northward[index],
        eastward[index],
      ];
      street(column, [at(across, along - 200), at(across, along)], columnTags);
      street(row, [at(along - 200, across), at(along, across)], rowTags);
    }
  });
  street('Orizaba', [at(200, 1000), at(200, 1200)]);
  street('Cerrada Orozco y Berra', [at(800, 1000), at(850, 1200)]);
  street('Calle Colima', [at(-300, 400), at(-40, 400)]);

  const ring = [
    at(1300, 0),
    at(1400, 100),
    at(1500, 0),
    at(1400, -100),
    at(1300, 0),
  ];
  way({ highway: 'tertiary', junction: 'roundabout' }, ring);
  street('Calle Durango', [at(1000, 0), ring[0]]);
  street('Calle Sonora', [ring[2], at(1800, 0)]);

  street('Viaducto', [at(100, -60), at(900, -60)], { highway: 'motorway' });
  way({ highway: 'motorway_link' }, [at(0, 0), at(100, -60)]);
  way({ highway: 'motorway_link' }, [at(900, -60), at(1000, 0)]);
  street('Paso Inferior', [at(0, 1000), at(200, 800)], { tunnel: 'yes' });
  street('Paso Elevado', [at(400, 1000), at(600, 800)], { bridge: 'yes' });

  lane('Calle Reforma', at(-500, 0));
  lane('Calle Orizaba', at(6000, 6000));
  lane('Calle Orizaba', PUEBLA);
  if (withGuadalajara) lane('Calle Orizaba', GUADALAJARA);

  const house = (point, name, number) =>
    node(point, { 'addr:street': name, 'addr:housenumber': number });
  house(at(300, 10), 'Chiapas', '157');
  house(at(210, 100), 'Calle Orizaba', '101');
  house(at(210, 900), 'orizaba', '501');

  node(at(300, 300), { place: 'neighbourhood', name: 'Roma Norte' });
  node(at(6100, 6100), { place: 'neighbourhood', name: 'San Felipe' });
  node(at(900, 610), { railway: 'station', station: 'subway', name: 'Xola' });
  node(at(930, 590), { railway: 'subway_entrance', name: 'Xola' });
  node(at(900, 900), {
    place: 'square',
    tourism: 'attraction',
    name: 'Plaza de la Constitución',
    alt_name: 'Zócalo',
  });
  node(at(100, 60), { amenity: 'cafe', name: 'Café Zócalo' });
  node(at(500, 60), { amenity: 'pharmacy', name: 'Farmacia Guadalajara' });
  node(at(700, 420), { tourism: 'museum', name: 'Palacio de Bellas Artes' });
  way({ leisure: 'park', name: 'Parque España' }, [
    at(450, 250),
    at(550, 250),
    at(550, 350),
    at(450, 250),
  ]);

  return { nodes, ways, extract: encodeExtract(nodes, ways) };
}
