import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../../hooks/core/useFormat';
import { calculateTravelMinutes } from '../../../utils/rider/travel';
import { isolateText } from '../../../utils/text';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Divider from '../../ui/Divider';
import Icon from '../../ui/Icon';
import IconTile from '../../ui/IconTile';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Text from '../../ui/Text';
import ReadinessTag from '../ReadinessTag';
import CountdownRing from './CountdownRing';

function OfferStop({ icon, title, address, distanceKm }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return (
    <Row gap="md">
      <IconTile name={icon} />
      <Column grow>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="hint" numberOfLines={2}>
          {address ? isolateText(address) : t('rider.offers.addressHidden')}
        </Text>
      </Column>
      <Text variant="label">{formatDistance(distanceKm)}</Text>
    </Row>
  );
}

/** `children` are the offer's buttons. */
export default function OfferCard({ offer, children }) {
  const { t } = useTranslation();
  const { formatDistance, formatMinutes, formatMoney, formatPrice, getTranslation } = useFormat();
  const isParcel = offer.kind === 'parcel';
  const totalKm = offer.pickupDistanceKm + offer.dropoffDistanceKm;

  return (
    <Card highlight="primaryFill">
      <Row gap="md">
        <Column grow>
          <Text variant="display">{formatPrice(offer.pay, offer.currency)}</Text>
          <Text color="hint">
            {t('rider.offers.summary', {
              distance: formatDistance(totalKm),
              duration: formatMinutes(calculateTravelMinutes(totalKm)),
            })}
          </Text>
        </Column>
        <CountdownRing startsAt={offer.createdAt} endsAt={offer.expiresAt} />
      </Row>
      <Divider />
      <View>
        <OfferStop
          icon={isParcel ? 'cube' : 'storefront'}
          title={isParcel ? t('rider.offers.parcelPickup') : getTranslation(offer, 'storeName')}
          address={offer.pickupLine}
          distanceKm={offer.pickupDistanceKm}
        />
        <View style={styles.connector}>
          <Icon name="ellipsis-vertical" size={12} color="hint" />
        </View>
        <OfferStop icon="home" title={t('rider.offers.dropoff')} distanceKm={offer.dropoffDistanceKm} />
      </View>
      <Row wrap>
        {offer.cashToCollect !== null && (
          <Tag
            tone="warning"
            icon="cash-outline"
            label={t('rider.offers.collect', { amount: formatMoney(offer.cashToCollect, offer.currency) })}
          />
        )}
        <Tag
          label={
            isParcel
              ? t(`orders.parcelSizes.${offer.parcelSize}`)
              : t('common.itemCount', { count: offer.itemCount })
          }
        />
        {!offer.isReady && <ReadinessTag readyAt={offer.readyAt} />}
      </Row>
      <Row>{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({ connector: { width: 40, alignItems: 'center' } });
