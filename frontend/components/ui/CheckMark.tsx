import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/** A check mark for a success background, heavier than the icon font's. */
export const CheckMark = memo(function CheckMark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d="M4 12.5l5.5 5.5L20 6.5"
        fill="none"
        stroke={colors.onSuccess}
        strokeWidth={3.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
