import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { joinDetails } from '../../utils/text';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

/** A new, changed or refused row of a file whose columns are `columns`. */
export default function ImportRowCard({ row, columns, currency }) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  const { refusal } = row;
  const column = refusal && columns[refusal.columnIndex];

  return (
    <Card accessible gap="xs" style={styles.card}>
      <Row gap="md">
        <Column grow>
          <Text variant="label" numberOfLines={2}>
            {getTranslation(row) || t('catalogImport.unnamed')}
          </Text>
          <Text variant="caption" color="hint">
            {joinDetails(
              t('catalogImport.row', { number: row.rowNumber }),
              column && t('catalogImport.column', { letter: column.letter }),
              column?.header,
              ...row.changedFields.map((field) => t(`catalogImport.changes.${field}`)),
            )}
          </Text>
        </Column>
        {row.price !== null && (
          <Column align="flex-end">
            <Text variant="label" color="primary">
              {formatPrice(row.price, currency)}
            </Text>
            {row.previousPrice !== null && (
              <Text variant="caption" color="hint" style={styles.previousPrice}>
                {formatPrice(row.previousPrice, currency)}
              </Text>
            )}
          </Column>
        )}
        {Boolean(refusal?.value) && <Tag tone="error" label={refusal.value} style={styles.value} />}
      </Row>
      {refusal && (
        <Text color="error">{t(`catalogImport.causes.${refusal.cause}`, { number: refusal.number })}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  previousPrice: { textDecorationLine: 'line-through' },
  value: { maxWidth: '45%' },
});
