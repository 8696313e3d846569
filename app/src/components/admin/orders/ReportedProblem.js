import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolveProblem } from '../../../hooks/admin/useAdminOrders';
import Button from '../../controls/Button';
import ReasonSheet from '../../forms/ReasonSheet';
import ProblemCard, { RESOLUTION_PRESETS } from '../../problems/ProblemCard';

/** A problem report as an admin sees it, with the sheet that answers it. */
export default function ReportedProblem({ problem, timeZone }) {
  const { t } = useTranslation();
  const [isAnswering, setIsAnswering] = useState(false);
  const closeSheet = () => setIsAnswering(false);
  const resolveProblem = useResolveProblem(problem.id, { onSuccess: closeSheet });

  return (
    <ProblemCard
      problem={problem}
      reporterLabel={t(`common.roles.${problem.reporterRole}`)}
      timeZone={timeZone}
    >
      {problem.resolvedAt === null && (
        <Button
          compact
          variant="tinted"
          label={t('admin.resolution.open')}
          onPress={() => setIsAnswering(true)}
        />
      )}
      {isAnswering && (
        <ReasonSheet
          title={t('admin.resolution.open')}
          message={t('admin.resolution.message')}
          reasons={RESOLUTION_PRESETS.map((value) => ({ value, label: t(`problems.resolutions.${value}`) }))}
          otherLabel={t('admin.resolution.other')}
          fieldLabel={t('admin.resolution.field')}
          confirmLabel={t('admin.resolution.send')}
          isDestructive={false}
          loading={resolveProblem.isPending}
          onSubmit={resolveProblem.mutate}
          onClose={closeSheet}
        />
      )}
    </ProblemCard>
  );
}
