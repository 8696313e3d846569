import { useTranslation } from 'react-i18next';

import { useSetCityActive } from '../../../hooks/admin/useAdminCities';
import { useFormat } from '../../../hooks/core/useFormat';
import { requestConfirmation, showToast } from '../../../state/overlayStore';
import { formatNumber } from '../../../utils/format';
import { isolateLeftToRight, joinDetails } from '../../../utils/text';
import Toggle from '../../controls/Toggle';
import Touchable from '../../controls/Touchable';
import Statistic from '../../data/Statistic';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Divider from '../../ui/Divider';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import ArtThumbnail from '../ArtThumbnail';

export default function CityCard({ city, onEdit }) {
  const { t } = useTranslation();
  const { formatDistance, getCurrencySymbol, getTranslation } = useFormat();
  const setActive = useSetCityActive(city.id);
  const name = getTranslation(city);
  const radiusText = t('cities.card.radius', { distance: formatDistance(city.radiusKm) });

  function activateCity() {
    setActive.mutate(true, { onSuccess: () => showToast({ message: t('cities.activated', { name }) }) });
  }

  async function deactivateCity() {
    const isConfirmed = await requestConfirmation({
      title: t('cities.deactivation.title', { name }),
      message: t('cities.deactivation.message'),
      confirmLabel: t('cities.deactivation.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setActive.mutate(false);
  }

  return (
    <Card>
      <Touchable onPress={onEdit}>
        <Row gap="md">
          <ArtThumbnail name="city" tint={city.active ? 'infoTint' : 'muted'} />
          <Column grow>
            <Text variant="title">{name}</Text>
            <Text color="hint">{joinDetails(radiusText, getCurrencySymbol(city.currency))}</Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="hint" />
        </Row>
      </Touchable>
      <Row>
        <Statistic grow label={t('cities.card.stores')} value={formatNumber(city.storeCounts.approved)} />
        <Divider vertical />
        <Statistic grow label={t('cities.card.riders')} value={formatNumber(city.riderCounts.approved)} />
        <Divider vertical />
        <Statistic
          grow
          label={t('cities.card.commission')}
          value={isolateLeftToRight(`${city.commissionPercent}%`)}
        />
      </Row>
      <Divider />
      <Row>
        <Column grow>
          <Text variant="label" color={city.active ? 'success' : 'secondary'}>
            {t(city.active ? 'cities.active' : 'cities.inactive')}
          </Text>
          <Text variant="caption" color="hint">
            {t(city.active ? 'cities.card.activeHint' : 'cities.card.inactiveHint')}
          </Text>
        </Column>
        <Toggle
          label={t('cities.card.toggle', { name })}
          value={city.active}
          disabled={setActive.isPending}
          onChange={city.active ? deactivateCity : activateCity}
        />
      </Row>
    </Card>
  );
}
