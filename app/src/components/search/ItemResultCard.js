import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenStore } from '../../hooks/browse/useOpenStore';
import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useFormat } from '../../hooks/core/useFormat';
import { joinDetails } from '../../utils/text';
import ItemPhoto from '../browse/ItemPhoto';
import ItemPrice from '../browse/ItemPrice';
import StoreRating from '../browse/StoreRating';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

export const RESULT_PHOTO_SIZE = 76;

/** Opens the item in its store when pressed, after calling `onOpen`. */
export default function ItemResultCard({ item, onOpen }) {
  const openStore = useOpenStore();
  const { getTranslation } = useFormat();
  const { formatEta, formatUnavailability } = useStoreLabels();
  const { store } = item;
  const storeDetails = joinDetails(getTranslation(store), formatUnavailability(store) ?? formatEta(store));

  function openItem() {
    onOpen();
    openStore(store, item.id);
  }

  return (
    <Card padded={false} style={styles.card} onPress={openItem}>
      <Column grow>
        <Text variant="subtitle" numberOfLines={2}>
          {getTranslation(item)}
        </Text>
        <Text variant="caption" color="hint" numberOfLines={2}>
          {storeDetails}
        </Text>
        <Row justify="space-between" wrap style={styles.priceRow}>
          <ItemPrice item={item} />
          <StoreRating store={store} />
        </Row>
      </Column>
      <ItemPhoto item={item} storeType={store.type} size={RESULT_PHOTO_SIZE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that screen readers start with the name.
  card: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  priceRow: { marginTop: spacing.xs },
});
