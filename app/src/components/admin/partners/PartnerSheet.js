import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePartnerText } from '../../../hooks/admin/usePartnerText';
import { useFormat } from '../../../hooks/core/useFormat';
import ListRow from '../../data/ListRow';
import RowGroup from '../../data/RowGroup';
import Sheet from '../../overlays/Sheet';
import Notice from '../../ui/Notice';
import ContactRow from '../ContactRow';
import PartnerActions from './PartnerActions';
import PartnerHeader from './PartnerHeader';
import PartnerStatusTag from './PartnerStatusTag';
import StorePremises from './StorePremises';

export default function PartnerSheet({ kind, partner, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormat();
  const { getName, getReasonText } = usePartnerText();
  const isStore = kind === 'stores';

  function openReviews() {
    onClose();
    navigation.navigate('AdminReviews', { store: partner });
  }

  return (
    <Sheet
      title={t(`partners.${kind}.${partner.status === 'pending' ? 'application' : 'details'}`)}
      footer={
        partner.status !== 'declined' && <PartnerActions kind={kind} partner={partner} onDone={onClose} />
      }
      onClose={onClose}
    >
      <PartnerHeader kind={kind} partner={partner}>
        <PartnerStatusTag status={partner.status} />
      </PartnerHeader>
      {Boolean(partner.statusReason) && (
        <Notice icon="information-circle" message={getReasonText(partner.statusReason)} />
      )}
      <RowGroup>
        <ContactRow
          icon="person"
          label={t(isStore ? 'partners.owner' : 'common.roles.rider')}
          {...partner.contact}
        />
        {isStore && Boolean(partner.phone) && (
          <ContactRow icon="storefront" name={getName(kind, partner)} phone={partner.phone} />
        )}
        {partner.ratingCount > 0 ? (
          <ListRow
            icon="star"
            tone="warning"
            title={t('partners.rating', { value: partner.ratingAvg })}
            subtitle={t('partners.reviewCount', { count: partner.ratingCount })}
            onPress={isStore ? openReviews : undefined}
          />
        ) : (
          <ListRow
            icon="calendar"
            tone="info"
            title={t('partners.applied')}
            subtitle={formatDayAndTime(partner.submittedAt)}
          />
        )}
      </RowGroup>
      {isStore && <StorePremises store={partner} />}
    </Sheet>
  );
}
