import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { joinDetails } from '../../utils/text';
import Touchable from '../controls/Touchable';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

/** A row of a RowGroup: an `icon` or a `leading` element, two lines of text, then `children`. */
export default function ListRow({ icon, tone, leading, title, subtitle, onPress, children }) {
  const Container = onPress ? Touchable : View;
  // A label would hide the text of `children` from screen readers.
  const label = onPress && !children ? joinDetails(title, subtitle) : undefined;
  return (
    <Container aria-label={label} style={styles.row} onPress={onPress}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column grow>
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="hint" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
      {onPress && <Icon name="chevron-forward" size={18} color="hint" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
