// Ohtli's logo.
import { LOGO_SVG } from '@ohtli/theme';
import { SvgXml } from 'react-native-svg';

export function BrandMark({ size }: { size: number }) {
  return <SvgXml aria-hidden xml={LOGO_SVG} width={size} height={size} />;
}
