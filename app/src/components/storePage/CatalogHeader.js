import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useFormat } from '../../hooks/core/useFormat';
import FavoriteButton from '../browse/FavoriteButton';
import IconLabel from '../browse/IconLabel';
import StoreRating from '../browse/StoreRating';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Header from '../layout/Header';
import Row from '../ui/Row';
import StoreStatusTag from './StoreStatusTag';

export default function CatalogHeader({ store, onOpenInformation }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { formatDeliveryFee, formatEta } = useStoreLabels();

  const actions = (
    <Row gap={null} style={styles.actions}>
      <IconButton
        icon="information-circle-outline"
        label={t('storePage.information')}
        onPress={onOpenInformation}
      />
      <FavoriteButton store={store} variant="plain" />
    </Row>
  );

  return (
    <View>
      <Header hasBackButton title={getTranslation(store)} actions={actions} />
      <Touchable hitSlop={{ bottom: spacing.sm }} style={styles.facts} onPress={onOpenInformation}>
        <StoreStatusTag store={store} />
        <StoreRating store={store} />
        <IconLabel icon="time-outline" label={formatEta(store)} />
        <IconLabel icon="bicycle-outline" label={formatDeliveryFee(store)} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginEnd: -spacing.sm },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
