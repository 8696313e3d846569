import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Art from './Art';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A message on the tint of `tone`, after an `icon` or `art`. `children` go at its end. */
export default function Notice({ message, tone = 'warning', icon, art, style, children }) {
  const { colors } = useTheme();
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      {art && <Art name={art} size={24} />}
      {icon && <Icon name={icon} color={tone} />}
      <Text weight="medium" color={tone} grow>
        {message}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
