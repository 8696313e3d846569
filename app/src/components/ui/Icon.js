import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../context/ThemeContext';

const DIRECTIONAL_NAME_PATTERN = /^(chevron|arrow)-(back|forward)|^(send|log-out|log-in)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

export default function Icon({ name, size = 20, color = 'text' }) {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={isMirrored && MIRRORED} />
  );
}
