import { useTranslation } from 'react-i18next';

import Tag from '../../ui/Tag';

const TONES = { approved: 'success', suspended: 'error', pending: 'warning', declined: 'secondary' };

export default function PartnerStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]} label={t(`partners.statuses.${status}`)} />;
}
