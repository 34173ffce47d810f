// Paints our own vector tiles.
import { MAP_PALETTES, type Scheme } from '@ohtli/theme';
import L from 'leaflet';
import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  exp,
  GroupSymbolizer,
  leafletLayer,
  LineSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  PolygonSymbolizer,
  TextPlacements,
  type Feature,
  type LabelRule,
  type PaintRule,
} from 'protomaps-leaflet';
import { streetNames } from './street-names';

// protomaps-leaflet looks for Leaflet in a global.
Object.assign(globalThis, { L });

type MapColours = (typeof MAP_PALETTES)[Scheme];

const DEEPEST_TILES = 14;
const FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif';

/** From the bottom up. Widths are in pixels at zooms 11, 14 and 18. */
const ROADS = [
  { kind: 'minor', colour: 'street', widths: [0.1, 1.2, 20], minzoom: 13 },
  { kind: 'medium', colour: 'avenue', widths: [0.6, 2.4, 28], minzoom: 10 },
  { kind: 'major', colour: 'avenue', widths: [1.4, 4.8, 42], minzoom: 0 },
] as const;

const only = (dataLayer: string, kind: string) => ({
  dataLayer,
  filter: (_zoom: number, feature: Feature) => feature.props.kind === kind,
});

const paintRules = (colours: MapColours): PaintRule[] => [
  ...(['park', 'water'] as const).map((kind) => ({
    ...only('areas', kind),
    symbolizer: new PolygonSymbolizer({ fill: colours[kind] }),
  })),
  ...ROADS.map(({ kind, colour, widths: [far, middle, near], minzoom }) => ({
    ...only('roads', kind),
    minzoom,
    symbolizer: new LineSymbolizer({
      color: colours[colour],
      width: exp(1.5, [
        [11, far],
        [14, middle],
        [18, near],
      ]),
      lineCap: 'round',
      lineJoin: 'round',
    }),
  })),
];

/** Where two labels would touch, the earlier rule's stays. */
function labelRules(colours: MapColours): LabelRule[] {
  const block = { stroke: colours.land, width: 1.5, lineHeight: 1.35 };

  const neighbourhoods = (minzoom: number, maxzoom: number, room: number) => ({
    ...only('labels', 'neighbourhood'),
    minzoom,
    maxzoom,
    symbolizer: new Padding(
      room,
      new CenteredTextSymbolizer({
        ...block,
        fill: colours.label,
        font: `600 10px ${FONT}`,
        textTransform: 'uppercase',
        letterSpacing: 0.8,
        lineHeight: 1.6,
      })
    ),
  });

  const places = (kind: 'landmark' | 'station', minzoom: number) => ({
    ...only('labels', kind),
    minzoom,
    symbolizer: new Padding(
      12,
      new GroupSymbolizer([
        new CircleSymbolizer({
          radius: 3.5,
          fill: colours[kind],
          stroke: colours.street,
          width: 1.5,
        }),
        new OffsetTextSymbolizer({
          ...block,
          fill: colours[kind],
          font: `500 11px ${FONT}`,
          offsetY: 8,
          placements: [TextPlacements.S],
        }),
      ])
    ),
  });

  const roads = (kind: string, minzoom: number, style: string) => ({
    ...only('roads', kind),
    minzoom,
    symbolizer: streetNames({
      font: `${style} ${FONT}`,
      fill: colours.label,
      stroke: colours.street,
    }),
  });

  return [
    neighbourhoods(12, 13, 20),
    neighbourhoods(14, 15, 10),
    places('landmark', 15),
    places('station', 16),
    roads('major', 13, '500 11px'),
    roads('medium', 15, '400 11px'),
    roads('minor', 16, '400 10.5px'),
  ];
}

export function streetLayer(serverUrl: string, scheme: Scheme): L.Layer {
  const colours = MAP_PALETTES[scheme];
  const painter = leafletLayer({
    url: `${serverUrl}/tiles/{z}/{x}/{y}.mvt`,
    maxDataZoom: DEEPEST_TILES,
    backgroundColor: colours.land,
    attribution:
      '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a> contributors',
    paintRules: paintRules(colours),
    labelRules: labelRules(colours),
  });
  // Tiles asked for while offline would otherwise stay blank.
  const repaint = () => painter.rerenderTiles();
  return (painter as unknown as L.Layer)
    .on('add', () => addEventListener('online', repaint))
    .on('remove', () => removeEventListener('online', repaint));
}
