import { useTranslation } from 'react-i18next';

import AuditEntryCard from '../../../components/admin/AuditEntryCard';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import { useAuditLog } from '../../../hooks/admin/useAuditLog';

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const auditQuery = useAuditLog();
  return (
    <Screen title={t('admin.audit.title')}>
      <QueryList
        query={auditQuery}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t('admin.audit.empty.title')}
            message={t('admin.audit.empty.message')}
          />
        }
        renderItem={({ item: entry }) => <AuditEntryCard entry={entry} />}
      />
    </Screen>
  );
}
