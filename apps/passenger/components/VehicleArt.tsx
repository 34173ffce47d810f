// Each vehicle type, drawn from the side.
import { PALETTES, type Colour } from '@ohtli/theme';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColours } from '../themes/useColours';

const {
  card: white,
  ink: tyre,
  'info-tint': glass,
  'warning-tint': lamp,
  warning,
} = PALETTES.light;

const SEDAN = {
  body: 'M3 28v-5q0-4 4-4.5l8-1.2 8-7.3q2.2-2 5.5-2H42q3.2 0 5.5 2.2l7.5 7.1 10 1.9q4.5.9 4.5 5.3V28q0 3-3 3H6q-3 0-3-3z',
  windows:
    'M20 17.5l5.5-5.2q1.3-1.3 3.5-1.3h5.5v6.5zM37.5 11h4q2.2 0 3.8 1.5l5.2 5h-13z',
};
const VAN = {
  body: 'M3 28V10q0-5 5-5h40q3.5 0 5.5 2.8l7 9.5 5.2 1.6q3.8 1.2 3.8 5.1v4q0 3-3 3H6q-3 0-3-3z',
  windows: 'M8 9h12v8.5H8zM23 9h13v8.5H23zM39 9h8.5q1.8 0 2.8 1.4l5.2 7.1H39z',
};
const TRUCK = {
  body: 'M3 26h42V11h10q2.5 0 4 2l5 6 2.5.9q3 1.1 3 4.1v4q0 3-3 3H6q-3 0-3-3z',
  windows: 'M49 14h5.5q1.3 0 2 1l3.8 4.5H49z',
};

const DRAWINGS: Partial<Record<string, [typeof SEDAN, Colour]>> = {
  car: [SEDAN, 'brand'],
  van: [VAN, 'muted'],
  foreigner: [SEDAN, 'info'],
  parcel: [TRUCK, 'muted'],
};

export function VehicleArt({
  code,
  width = 68,
}: {
  code: string;
  width?: number;
}) {
  const colours = useColours();
  const [{ body, windows }, paint] = DRAWINGS[code] ?? [SEDAN, 'ink'];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 40) / 72}
      viewBox="0 0 72 40"
    >
      {code === 'foreigner' && (
        <Rect x={27} y={2} width={16} height={5.5} rx={2} fill={warning} />
      )}
      {code === 'parcel' && (
        <G>
          <Rect x={3} y={4} width={40} height={22} rx={2.5} fill={warning} />
          <Path d="M19 4h8v10l-4-2.5-4 2.5z" fill={lamp} />
        </G>
      )}
      <Path d={body} fill={colours[paint]} />
      <Path d={windows} fill={glass} />
      <Rect x={64.5} y={21.5} width={5} height={3} rx={1.5} fill={lamp} />
      {[18, 55].map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={31}
          r={4.5}
          fill={white}
          stroke={tyre}
          strokeWidth={4}
        />
      ))}
    </Svg>
  );
}
