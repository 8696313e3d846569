import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ApplicationCard from '../../../components/admin/partners/ApplicationCard';
import PartnerSheet from '../../../components/admin/partners/PartnerSheet';
import ChipSelector from '../../../components/controls/ChipSelector';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import RowsSkeleton from '../../../components/states/RowsSkeleton';
import { useApplications, usePendingCounts } from '../../../hooks/admin/usePartners';

const ICONS_BY_KIND = { stores: 'storefront-outline', riders: 'bicycle-outline' };

export default function ApprovalsScreen({ navigation }) {
  const { t } = useTranslation();
  const [openPartner, setOpenPartner] = useState(null);
  const pendingCounts = usePendingCounts();
  const [kind, setKind] = useState(
    pendingCounts.stores === 0 && pendingCounts.riders > 0 ? 'riders' : 'stores',
  );
  const applicationsQuery = useApplications(kind);
  const kindOptions = Object.entries(ICONS_BY_KIND).map(([value, icon]) => ({
    value,
    icon,
    label: `${t(`partners.${value}.title`)} ${pendingCounts[value] || ''}`.trim(),
  }));

  return (
    <Screen title={t('common.tabs.approvals')} subtitle={t('partners.approvals.subtitle')}>
      <ChipSelector options={kindOptions} value={kind} onChange={setKind} />
      <QueryList
        query={applicationsQuery}
        skeleton={<RowsSkeleton tileSize={56} />}
        emptyState={
          <EmptyState
            illustration="checkMark"
            title={t('partners.approvals.emptyTitle')}
            message={t(`partners.${kind}.noApplications`)}
            action={{
              variant: 'tinted',
              label: t(`partners.${kind}.seeAll`),
              onPress: () => navigation.navigate('Partners', { kind }),
            }}
          />
        }
        renderItem={({ item: partner }) => (
          <ApplicationCard kind={kind} partner={partner} onOpen={() => setOpenPartner(partner)} />
        )}
      />
      {openPartner && <PartnerSheet kind={kind} partner={openPartner} onClose={() => setOpenPartner(null)} />}
    </Screen>
  );
}
