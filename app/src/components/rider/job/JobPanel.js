import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { floatingShadow, radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/core/useFormat';
import { usePhoneCall } from '../../../hooks/core/usePhoneCall';
import { useLeaveJob } from '../../../hooks/rider/useJob';
import { requestConfirmation } from '../../../state/overlayStore';
import { countUnits } from '../../../utils/cart';
import { listActiveLines } from '../../../utils/orders/lines';
import { getNextStop, hasCashToCollect } from '../../../utils/rider/job';
import Button from '../../controls/Button';
import Chip from '../../controls/Chip';
import HorizontalScroll from '../../layout/HorizontalScroll';
import ProblemOutcomes from '../../problems/ProblemOutcomes';
import ReportProblemSheet from '../../problems/ReportProblemSheet';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';
import LocationNotice from '../LocationNotice';
import DeliverySheet from './DeliverySheet';
import JobSummarySheet from './JobSummarySheet';
import PickupSheet from './PickupSheet';
import StopDetails from './StopDetails';

/** The job's next stop and everything that the rider can do there. */
export default function JobPanel({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormat();
  const callPhone = usePhoneCall();
  const leaveJob = useLeaveJob();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isPickedUp = job.status === 'picked_up';
  const canPickUp = job.allowedTransitions.includes('picked_up');
  const { phone } = getNextStop(job);

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: t('rider.job.leave.title'),
      message: t('rider.job.leave.message'),
      confirmLabel: t('rider.job.leave.confirm'),
      cancelLabel: t('rider.job.leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) leaveJob.mutate(job.id);
  }

  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.details}>
        <LocationNotice />
        <StopDetails job={job} />
        <HorizontalScroll style={styles.actions}>
          <Chip
            icon={job.parcel ? 'cube-outline' : 'bag-handle-outline'}
            label={
              job.parcel
                ? t('common.parcel')
                : t('common.itemCount', { count: countUnits(listActiveLines(job)) })
            }
            onPress={() => setOpenSheet('summary')}
          />
          {phone !== null && (
            <Chip icon="call-outline" label={t('common.call')} onPress={() => callPhone(phone)} />
          )}
          {isPickedUp ? (
            <Chip
              icon="help-circle-outline"
              label={t('rider.job.problem')}
              onPress={() => setOpenSheet('problem')}
            />
          ) : (
            <Chip
              icon="close-circle-outline"
              label={t('rider.job.leave.action')}
              disabled={leaveJob.isPending}
              onPress={confirmLeaving}
            />
          )}
        </HorizontalScroll>
        {isPickedUp && hasCashToCollect(job) && (
          <Notice icon="cash" message={t('rider.job.cashToCollect')}>
            <Text variant="title" color="warning">
              {formatMoney(job.total, job.currency)}
            </Text>
          </Notice>
        )}
        {isPickedUp && !hasCashToCollect(job) && (
          <Notice tone="success" icon="card" message={t('rider.job.prepaid')} />
        )}
        {isPickedUp && <ProblemOutcomes orderId={job.id} timeZone={job.timeZone} />}
      </ScrollView>
      <View style={styles.footer}>
        {isPickedUp ? (
          <Button
            icon="checkmark-circle"
            label={t('rider.job.delivered')}
            onPress={() => setOpenSheet('delivery')}
          />
        ) : (
          <Button
            icon={canPickUp ? 'bag-check' : 'hourglass-outline'}
            label={t(canPickUp ? 'rider.job.pickedUp' : 'rider.job.notReady')}
            disabled={!canPickUp}
            onPress={() => setOpenSheet('pickup')}
          />
        )}
      </View>
      {openSheet === 'summary' && <JobSummarySheet job={job} onClose={closeSheet} />}
      {openSheet === 'pickup' && !isPickedUp && <PickupSheet job={job} onClose={closeSheet} />}
      {openSheet === 'delivery' && <DeliverySheet job={job} onClose={closeSheet} />}
      {openSheet === 'problem' && <ReportProblemSheet order={job} onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 6 },
  actions: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
}));
