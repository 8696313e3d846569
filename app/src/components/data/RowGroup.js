import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Card from '../ui/Card';
import Divider from '../ui/Divider';

/** A card of ListRows with dividers between them. */
export default function RowGroup({ children }) {
  return (
    <Card padded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ divider: { marginHorizontal: spacing.lg } });
