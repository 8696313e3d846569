import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPartnerCounts, usePartners } from '../../../hooks/admin/usePartners';
import { useSearchText } from '../../../hooks/forms/useSearchText';
import { formatNumber } from '../../../utils/format';
import EmptyState from '../../states/EmptyState';
import QueryList from '../../states/QueryList';
import RowsSkeleton from '../../states/RowsSkeleton';
import Card from '../../ui/Card';
import ListToolbar from '../ListToolbar';
import PartnerHeader from './PartnerHeader';
import PartnerSheet from './PartnerSheet';
import PartnerStatusTag from './PartnerStatusTag';

const STATUSES = ['approved', 'suspended', 'pending', 'declined'];
const EMPTY_ILLUSTRATIONS = { stores: 'store', riders: 'scooter' };

/** The searchable list of the stores or riders of `city`. */
export default function PartnerList({ kind, city }) {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const [status, setStatus] = useState(null);
  const [openPartner, setOpenPartner] = useState(null);
  const partnersQuery = usePartners(kind, { cityId: city.id, status, q });
  const statusOptions = STATUSES.map((value) => ({
    value,
    label: `${t(`partners.statuses.${value}`)} ${formatNumber(getPartnerCounts(city, kind)[value])}`,
  }));
  const isFiltered = q !== '' || status !== null;
  const emptyKey = isFiltered ? 'partners.noMatches' : `partners.${kind}.empty`;

  return (
    <>
      <ListToolbar
        search={{ placeholder: t(`partners.${kind}.search`), value: text, onChangeText: setText }}
        filter={{
          options: [{ value: null, label: t('common.all') }, ...statusOptions],
          value: status,
          onChange: setStatus,
        }}
      />
      <QueryList
        query={partnersQuery}
        skeleton={<RowsSkeleton tileSize={56} />}
        emptyState={
          <EmptyState
            illustration={isFiltered ? 'magnifier' : EMPTY_ILLUSTRATIONS[kind]}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
        renderItem={({ item: partner }) => (
          <Card onPress={() => setOpenPartner(partner)}>
            <PartnerHeader kind={kind} partner={partner}>
              <PartnerStatusTag status={partner.status} />
            </PartnerHeader>
          </Card>
        )}
      />
      {openPartner && <PartnerSheet kind={kind} partner={openPartner} onClose={() => setOpenPartner(null)} />}
    </>
  );
}
