import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

/** Drawn as SVG because iOS does not dash a border on one side only. */
export default function DashedDivider() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x1="0" y1="1" x2="100%" y2="1" stroke={colors.border} strokeWidth={2} strokeDasharray="6 6" />
    </Svg>
  );
}
