import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A state on the tint of `tone`. `children`, such as the switch that changes it, go at the end. */
export default function StatusCard({ tone, title, message, children }) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Column grow>
        <Text role="heading" variant="title" color={tone === 'secondary' ? 'text' : tone}>
          {title}
        </Text>
        <Text color={tone}>{message}</Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, borderRadius: radius.card } });
