import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { useUpdateOwnStore } from '../../hooks/store/useOwnStore';
import { requestConfirmation } from '../../state/overlayStore';
import { joinDetails } from '../../utils/text';
import StoreRating from '../browse/StoreRating';
import PhotoField from '../editors/PhotoField';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The store as customers see it in a list, with its cover photo editable in place. */
export default function StoreCoverCard({ store }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const updateStore = useUpdateOwnStore();

  async function changeCover(photo) {
    const isConfirmed =
      photo !== null ||
      (await requestConfirmation({
        title: t('storeProfile.cover.removeTitle'),
        message: t('storeProfile.cover.removeMessage'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) updateStore.mutate({ photoId: photo?.id ?? null });
  }

  return (
    <Card padded={false}>
      <PhotoField url={store.photoUrl} storeType={store.type} onChange={changeCover} />
      <Column style={styles.details}>
        <Row gap="xs">
          <Text variant="title" grow>
            {getTranslation(store)}
          </Text>
          <StoreRating store={store} showCount />
        </Row>
        <Text color="hint">
          {joinDetails(
            t(`common.storeTypes.${store.type}`),
            ...store.cuisines.map((cuisine) => t(`common.cuisines.${cuisine}`)),
          )}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
