import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ROW_KEYS = ['header', 'first', 'second'];
const COLUMN_WEIGHTS = { name: 3, price: 2, section: 2 };

/** A picture of the simplest file that imports. */
export default function SampleTable() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card aria-hidden padded={false}>
      {ROW_KEYS.map((rowKey) => (
        <Row key={rowKey} style={[styles.row, rowKey === 'header' ? styles.headerRow : styles.itemRow]}>
          {Object.entries(COLUMN_WEIGHTS).map(([columnKey, flex]) => (
            <Text
              key={columnKey}
              variant={rowKey === 'header' ? 'label' : 'body'}
              color={rowKey === 'header' ? 'success' : 'secondary'}
              style={{ flex }}
            >
              {t(`catalogImport.sample.${rowKey}.${columnKey}`)}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  headerRow: { backgroundColor: colors.successTint },
  itemRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
