// What stands where there is nothing to show: a drawing, why, and what to do.
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColours } from '../themes/useColours';
import { ActionButton, type Action } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { Txt } from './Txt';

interface Props {
  icon: GlyphName;
  title: string;
  text: string;
  action?: Action;
}

/** A road sign that bears the icon. */
function RoadSign({ icon }: { icon: GlyphName }) {
  const { badge, brand, card, line, muted } = useColours();
  return (
    <View aria-hidden className="self-center">
      <Svg width={160} height={104}>
        <Circle cx={80} cy={52} r={50} fill={badge} opacity={0.6} />
        <Rect x={78} y={60} width={4} height={32} fill={muted} />
        <Circle
          cx={80}
          cy={40}
          r={24}
          fill={card}
          stroke={brand}
          strokeWidth={4}
        />
        <Rect y={88} width={160} height={16} rx={8} fill={line} />
        <Path
          d="M14 96h134"
          stroke={card}
          strokeWidth={2}
          strokeDasharray="12 12"
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute left-0 top-0 h-20 w-40 items-center justify-center">
        <Glyph name={icon} size={24} colour="action" />
      </View>
    </View>
  );
}

export function Signpost({ icon, title, text, action }: Props) {
  return (
    <View className="gap-4 py-4">
      <RoadSign icon={icon} />
      <View className="gap-1">
        <Txt kind="lead" role="heading" className="text-center">
          {title}
        </Txt>
        <Txt kind="secondary" className="text-center">
          {text}
        </Txt>
      </View>
      {action && <ActionButton look="secondary" {...action} />}
    </View>
  );
}
