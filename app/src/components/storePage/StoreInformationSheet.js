import { useNavigation } from '@react-navigation/native';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useFormat } from '../../hooks/core/useFormat';
import { usePhoneCall } from '../../hooks/core/usePhoneCall';
import { useHoursFormat } from '../../hooks/store/useHoursFormat';
import { getServerTime } from '../../services/serverClock';
import { getLocalDate } from '../../utils/format';
import { getDayIntervals, WEEKDAYS } from '../../utils/storeProfile/hours';
import { isolateLeftToRight, isolateText, joinDetails } from '../../utils/text';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Sheet from '../overlays/Sheet';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text from '../ui/Text';
import StoreStatusTag from './StoreStatusTag';

function HoursRow({ label, intervals, isCurrent }) {
  const { formatIntervals } = useHoursFormat();
  const textProps = isCurrent ? { variant: 'label' } : { color: 'secondary' };

  return (
    <Row align="flex-start">
      <Text grow {...textProps}>
        {label}
      </Text>
      <Column align="flex-end">
        {formatIntervals(intervals).map((intervalText) => (
          <Text key={intervalText} {...textProps}>
            {intervalText}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

function HoursCard({ store }) {
  const { t } = useTranslation();
  const { formatDateRange, formatWeekday } = useHoursFormat();
  const today = getLocalDate(getServerTime(), store.timeZone);
  const isInEffect = ({ startsOn, endsOn }) => startsOn <= today && today <= endsOn;

  return (
    <Card gap="sm">
      <Row>
        <Text role="heading" variant="subtitle" grow>
          {t('storePage.hours')}
        </Text>
        <StoreStatusTag store={store} />
      </Row>
      {WEEKDAYS.map((day) => (
        <HoursRow
          key={day}
          label={formatWeekday(day)}
          intervals={getDayIntervals(store.hours, day)}
          isCurrent={day === getISODay(parseISO(today)) && !store.hoursOverrides.some(isInEffect)}
        />
      ))}
      {store.hoursOverrides.length > 0 && <Divider />}
      {store.hoursOverrides.map((override) => (
        <HoursRow
          key={override.startsOn}
          label={joinDetails(override.label, formatDateRange(override))}
          intervals={override.intervals}
          isCurrent={isInEffect(override)}
        />
      ))}
    </Card>
  );
}

export default function StoreInformationSheet({ store, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatPrice, getTranslation } = useFormat();
  const { formatRating, formatReviewCount } = useStoreLabels();
  const callPhone = usePhoneCall();

  function openReviews() {
    onClose();
    navigation.navigate('StoreReviews', { storeId: store.id });
  }

  return (
    <Sheet title={getTranslation(store)} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="location"
          title={isolateText(store.addressLine)}
          subtitle={t('browse.reasons.nearby', { distance: formatDistance(store.distanceKm) })}
        />
        <ListRow
          icon="bicycle"
          title={t('storePage.deliveryRadius', { distance: formatDistance(store.deliveryRadiusKm) })}
          subtitle={t('storePage.minimum', { amount: formatPrice(store.minOrder, store.currency) })}
        />
        <ListRow
          icon="star"
          title={formatReviewCount(store)}
          subtitle={formatRating(store)}
          onPress={openReviews}
        />
        {store.phone !== null && (
          <ListRow
            icon="call"
            title={t('storePage.call')}
            subtitle={isolateLeftToRight(store.phone)}
            onPress={() => callPhone(store.phone)}
          />
        )}
      </RowGroup>
      <HoursCard store={store} />
    </Sheet>
  );
}
