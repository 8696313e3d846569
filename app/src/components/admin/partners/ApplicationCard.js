import { useAdminCity } from '../../../hooks/admin/useAdminCity';
import { usePartnerText } from '../../../hooks/admin/usePartnerText';
import { useFormat } from '../../../hooks/core/useFormat';
import { joinDetails } from '../../../utils/text';
import Touchable from '../../controls/Touchable';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import PartnerActions from './PartnerActions';
import PartnerHeader from './PartnerHeader';

export default function ApplicationCard({ kind, partner, onOpen }) {
  const { formatDayAndTime, getTranslation } = useFormat();
  const { getName, getSummary } = usePartnerText();
  const city = useAdminCity().cities.find(({ id }) => id === partner.cityId);

  return (
    <Card role="group" aria-label={getName(kind, partner)}>
      <Touchable aria-label={joinDetails(getName(kind, partner), getSummary(kind, partner))} onPress={onOpen}>
        <PartnerHeader kind={kind} partner={partner}>
          <Icon name="chevron-forward" size={18} color="hint" />
        </PartnerHeader>
      </Touchable>
      <Row wrap>
        {city && <Tag icon="location-outline" label={getTranslation(city)} />}
        <Tag icon="time-outline" label={formatDayAndTime(partner.submittedAt, city?.timeZone)} />
      </Row>
      <PartnerActions kind={kind} partner={partner} />
    </Card>
  );
}
