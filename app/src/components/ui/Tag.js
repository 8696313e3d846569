import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A short status label on the tint of `tone`, or white on the primary fill if `filled`. */
export default function Tag({ label, tone = 'secondary', icon, filled = false, style }) {
  const { colors } = useTheme();
  const color = filled ? 'onFill' : tone;
  return (
    <Row
      gap="xs"
      style={[styles.tag, { backgroundColor: colors[filled ? 'primaryFill' : `${tone}Tint`] }, style]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radius.tag, paddingHorizontal: spacing.sm, paddingVertical: 3, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
