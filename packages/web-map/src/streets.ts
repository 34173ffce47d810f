// Paints our own vector tiles.
import { MAP_PALETTES, type Scheme } from '@ohtli/theme';
import L from 'leaflet';
import {
  CenteredTextSymbolizer,
  exp,
  leafletLayer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type Feature,
} from 'protomaps-leaflet';

// protomaps-leaflet looks for Leaflet in a global.
Object.assign(globalThis, { L });

const DEEPEST_TILES = 14;
const FONT = 'system-ui, Roboto, sans-serif';

/** Widths are in pixels at zooms 11, 14 and 18. */
const ROADS = [
  {
    kind: 'minor',
    colour: 'street',
    widths: [0.2, 1.4, 14],
    from: 12,
    namedFrom: 16,
  },
  {
    kind: 'medium',
    colour: 'avenue',
    widths: [0.6, 2.6, 20],
    from: 10,
    namedFrom: 15,
  },
  {
    kind: 'major',
    colour: 'avenue',
    widths: [1.4, 4.5, 30],
    from: 0,
    namedFrom: 13,
  },
] as const;

const only = (dataLayer: string, kind: string) => ({
  dataLayer,
  filter: (_zoom: number, feature: Feature) => feature.props.kind === kind,
});

export function streetLayer(serverUrl: string, scheme: Scheme): L.Layer {
  const colours = MAP_PALETTES[scheme];
  const lettering = { fill: colours.label, stroke: colours.land, width: 2 };

  return leafletLayer({
    url: `${serverUrl}/tiles/{z}/{x}/{y}.mvt`,
    maxDataZoom: DEEPEST_TILES,
    backgroundColor: colours.land,
    attribution:
      '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a> contributors',
    paintRules: [
      ...(['park', 'water'] as const).map((kind) => ({
        ...only('areas', kind),
        symbolizer: new PolygonSymbolizer({ fill: colours[kind] }),
      })),
      ...ROADS.map(({ kind, colour, widths: [far, middle, near], from }) => ({
        ...only('roads', kind),
        minzoom: from,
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
    ],
    labelRules: [
      {
        ...only('labels', 'neighbourhood'),
        minzoom: 12,
        maxzoom: 15,
        symbolizer: new CenteredTextSymbolizer({
          ...lettering,
          font: `600 10px ${FONT}`,
          textTransform: 'uppercase',
        }),
      },
      ...ROADS.toReversed().map(({ kind, namedFrom }) => ({
        ...only('roads', kind),
        minzoom: namedFrom,
        symbolizer: new LineLabelSymbolizer({
          ...lettering,
          font: `400 11px ${FONT}`,
          position: LineLabelPlacement.Center,
        }),
      })),
    ],
  }) as unknown as L.Layer;
}
