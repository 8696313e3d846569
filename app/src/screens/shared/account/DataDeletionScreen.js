import { useTranslation } from 'react-i18next';

import ProgressSteps from '../../../components/account/ProgressSteps';
import TopicCard from '../../../components/account/TopicCard';
import Button from '../../../components/controls/Button';
import IntroCard from '../../../components/layout/IntroCard';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/states/QueryView';
import RowsSkeleton from '../../../components/states/RowsSkeleton';
import { useUser } from '../../../hooks/account/useAccount';
import {
  useDeletionRequest,
  useRequestDeletion,
  useWithdrawDeletion,
} from '../../../hooks/account/useDeletionRequest';
import { useFormat } from '../../../hooks/core/useFormat';
import { requestConfirmation, showToast } from '../../../state/overlayStore';

function DeletionProgress() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  return (
    <QueryView query={useDeletionRequest()} skeleton={<RowsSkeleton rowCount={1} />}>
      {({ createdAt, dueAt }) => (
        <ProgressSteps
          steps={[
            {
              title: t('privacy.deletion.steps.received'),
              detail: formatDayAndTime(createdAt),
              state: 'done',
            },
            { title: t('privacy.deletion.steps.done'), detail: formatDayAndTime(dueAt), state: 'upcoming' },
          ]}
        />
      )}
    </QueryView>
  );
}

export default function DataDeletionScreen() {
  const { t } = useTranslation();
  const { role, isDeletionPending } = useUser();
  const requestDeletion = useRequestDeletion();
  const withdrawDeletion = useWithdrawDeletion();
  const stage = isDeletionPending ? 'pending' : 'new';

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('privacy.deletion.confirmTitle'),
      message: t(`privacy.deletion.roles.${role}.blocked`),
      confirmLabel: t('privacy.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) requestDeletion.mutate();
  }

  const keepAccount = () =>
    withdrawDeletion.mutate(undefined, {
      onSuccess: () => showToast({ message: t(`privacy.deletion.roles.${role}.withdrawn`) }),
    });

  const footer = isDeletionPending ? (
    <Button
      label={t('privacy.deletion.withdraw')}
      loading={withdrawDeletion.isPending}
      onPress={keepAccount}
    />
  ) : (
    <Button
      variant="destructive"
      label={t('privacy.deletion.request')}
      loading={requestDeletion.isPending}
      onPress={confirmDeletion}
    />
  );

  return (
    <Screen title={t('privacy.deletion.title')} scroll footer={footer}>
      <IntroCard
        art={isDeletionPending ? 'hourglass' : 'wastebasket'}
        title={t(`privacy.deletion.${stage}.title`)}
        message={t(`privacy.deletion.${stage}.message`)}
      />
      {isDeletionPending && <DeletionProgress />}
      <TopicCard
        icon="trash"
        tone="error"
        title={t('privacy.deletion.erased')}
        statements={[
          t('privacy.deletion.erasedIdentity'),
          t(`privacy.deletion.roles.${role}.erased`),
          t(`privacy.deletion.roles.${role}.lost`),
        ]}
      />
      <TopicCard
        icon="archive"
        tone="info"
        title={t('privacy.deletion.kept')}
        statements={[
          t('privacy.topics.deletion.totals'),
          t(`privacy.deletion.roles.${role}.kept`),
          t('privacy.topics.deletion.fingerprint'),
        ]}
      />
    </Screen>
  );
}
