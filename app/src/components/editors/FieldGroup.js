import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import IconButton from '../controls/IconButton';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The fields of one entry of a list. `accessory` follows the title. `onRemove` is omitted for the only entry. */
export default function FieldGroup({ title, accessory, removeLabel, onRemove, children }) {
  const styles = useStyles();

  return (
    <Column role="group" aria-label={title} gap="sm" style={styles.group}>
      <Row>
        <Row grow wrap>
          <Text variant="label">{title}</Text>
          {accessory}
        </Row>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={removeLabel}
            style={styles.removeButton}
            onPress={onRemove}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.muted },
  removeButton: { margin: -spacing.md },
}));
