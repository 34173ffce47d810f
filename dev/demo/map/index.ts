// The demo map, as an extract like any other.
import { SPOTS } from '../spots';
import { encodeExtract, type OsmNode, type OsmWay } from './pbf-writer';

export function demoExtract(): Buffer {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const grids = [
    { south: 19.37, west: -99.19, size: 40 },
    { south: 20.66, west: -103.37, size: 16 },
  ];
  for (const { south, west, size } of grids) {
    const first = nodes.length + 1;
    const steps = [...Array(size).keys()];
    for (const row of steps) {
      for (const column of steps) {
        nodes.push({
          id: nodes.length + 1,
          lat: south + row * 0.002,
          lng: west + column * 0.002,
        });
      }
      const highway = row % 5 ? 'residential' : 'primary';
      ways.push({
        id: ways.length + 1,
        refs: steps.map((step) => first + row * size + step),
        tags: { highway, name: `Oriente ${row + 1}` },
      });
      ways.push({
        id: ways.length + 1,
        refs: steps.map((step) => first + step * size + row),
        tags: { highway, name: `Norte ${row + 1}` },
      });
    }
  }
  for (const { address, ...spot } of [
    SPOTS.bellasArtes,
    SPOTS.zocalo,
    SPOTS.angel,
    SPOTS.guadalajara,
  ]) {
    nodes.push({
      id: nodes.length + 1,
      ...spot,
      tags: { name: address, tourism: 'attraction' },
    });
  }
  return encodeExtract(nodes, ways);
}
