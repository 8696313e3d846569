import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import WeekEarnings from '../../components/rider/earnings/WeekEarnings';
import RiderSkeleton from '../../components/rider/RiderSkeleton';
import QueryView from '../../components/states/QueryView';
import { spacing } from '../../constants/theme';
import { useEarningsWeek } from '../../hooks/rider/useRider';

export default function EarningsScreen({ navigation }) {
  const { t } = useTranslation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const weekQuery = useEarningsWeek(weeksAgo);

  const weekButtons = (
    <>
      <IconButton
        variant="tinted"
        icon="chevron-back"
        label={t('rider.earnings.previousWeek')}
        onPress={() => setWeeksAgo(weeksAgo + 1)}
      />
      <IconButton
        variant="tinted"
        icon="chevron-forward"
        label={t('rider.earnings.nextWeek')}
        disabled={weeksAgo === 0}
        onPress={() => setWeeksAgo(weeksAgo - 1)}
      />
    </>
  );
  const skeleton = (
    <View style={styles.skeleton}>
      <RiderSkeleton headerHeight={260} />
    </View>
  );

  return (
    <Screen title={t('common.tabs.earnings')} actions={weekButtons}>
      <QueryView query={weekQuery} skeleton={skeleton}>
        {(week) => (
          <WeekEarnings
            week={week}
            onRefresh={weekQuery.refetch}
            onOpenJob={(orderId) => navigation.navigate('JobDetails', { orderId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.lg, paddingTop: spacing.sm } });
