import { useTranslation } from 'react-i18next';

import AuditEntryRow from '../../../components/admin/AuditEntryRow';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import GroupedQueryList from '../../../components/states/GroupedQueryList';
import { useAuditLog } from '../../../hooks/admin/useAuditLog';
import { useFormat } from '../../../hooks/core/useFormat';

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const auditQuery = useAuditLog();
  return (
    <Screen title={t('admin.audit.title')}>
      <GroupedQueryList
        query={auditQuery}
        emptyState={
          <EmptyState
            illustration="clipboard"
            title={t('admin.audit.empty.title')}
            message={t('admin.audit.empty.message')}
          />
        }
        getGroupTitle={(entry) => formatDay(entry.createdAt)}
        renderRow={(entry) => <AuditEntryRow entry={entry} />}
      />
    </Screen>
  );
}
