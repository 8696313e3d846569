import { useTranslation } from 'react-i18next';

import { VEHICLE_ART } from '../../constants/art';
import { useRiderApplication } from '../../hooks/account/useRiderApplication';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Art from '../ui/Art';
import Tag from '../ui/Tag';

/** The vehicle with which the signed-in rider was approved. */
export default function VehicleCard() {
  const { t } = useTranslation();
  const { data: application } = useRiderApplication({ enabled: true });

  if (!application) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<Art name={VEHICLE_ART[application.vehicleType]} size={40} />}
        title={t(`common.vehicleTypes.${application.vehicleType}`)}
        subtitle={application.plateNumber}
      >
        <Tag tone="success" icon="shield-checkmark" label={t('account.riderApplication.approved')} />
      </ListRow>
    </RowGroup>
  );
}
