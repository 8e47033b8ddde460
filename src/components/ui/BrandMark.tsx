import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '@/theme/brandMark';

export function BrandMark({ size }: { size: number }) {
  const { groundColor, letterColor, letterPath, coinColor, coinPath, strokeWidth } = BRAND_MARK;
  const stroke = { fill: 'none', strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={groundColor} />
      <Path d={letterPath} stroke={letterColor} {...stroke} />
      <Path d={coinPath} stroke={coinColor} {...stroke} />
    </Svg>
  );
}
