import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Column from '../ui/Column';
import Text from '../ui/Text';

export default function Section({ title, children }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: spacing.xs } });
