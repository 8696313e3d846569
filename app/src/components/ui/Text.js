import { Text as NativeText } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, typography } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { isolateForeignText } from '../../utils/text';

// Arabic descenders are clipped at the Latin line height when numberOfLines is set.
const ARABIC_LINE_HEIGHT_RATIO = 1.65;

/** `variant` is a key of `typography`, `color` of the theme's colors and `weight` of `fontFamilies`. */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  grow = false,
  style,
  children,
  ...textProps
}) {
  const { colors, direction, isRtl } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, writingDirection: direction },
        isRtl && { lineHeight: Math.round(typography[variant].fontSize * ARABIC_LINE_HEIGHT_RATIO) },
        weight && { fontFamily: fontFamilies[weight] },
        grow && { flex: 1 },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? isolateForeignText(children, isRtl) : children}
    </NativeText>
  );
}
