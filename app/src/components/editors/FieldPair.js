import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from '../ui/Row';

/** Two short fields side by side, or one above the other on a narrow screen. */
export default function FieldPair({ children }) {
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (field) => (
        <View style={styles.field}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 135 } });
