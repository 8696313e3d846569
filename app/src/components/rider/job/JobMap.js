import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, MIN_TARGET_SIZE, radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/core/useFormat';
import { useRiderLocationStore } from '../../../state/riderLocationStore';
import { getNextStop } from '../../../utils/rider/job';
import { calculateDistanceKm, calculateTravelMinutes } from '../../../utils/rider/travel';
import { isolateText, joinDetails } from '../../../utils/text';
import GeoMap from '../../maps/GeoMap';
import OfflineBanner from '../../states/OfflineBanner';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const MARKER_KINDS = { store: 'store', sender: 'parcel', customer: 'home', recipient: 'home' };
const ARRIVAL_RADIUS_KM = 0.05;

/** The way from the rider to the job's next stop. */
export default function JobMap({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const safeAreaInsets = useSafeAreaInsets();
  const { formatDistance, formatMinutes } = useFormat();
  const report = useRiderLocationStore((state) => state.report);
  const stop = getNextStop(job);
  const instruction = t(`rider.job.goTo.${stop.party}`);
  const markers = [{ id: stop.party, point: stop, kind: MARKER_KINDS[stop.party], label: stop.line }];
  let remainingTravel = t('rider.job.locating');
  if (report) {
    const distanceKm = calculateDistanceKm(report, stop);
    remainingTravel =
      distanceKm < ARRIVAL_RADIUS_KM
        ? t('rider.job.arrived')
        : joinDetails(formatDistance(distanceKm), formatMinutes(calculateTravelMinutes(distanceKm)));
    markers.push({
      id: 'rider',
      point: report,
      kind: 'rider',
      label: t('rider.job.you'),
      heading: report.heading,
    });
  }

  return (
    <View style={styles.frame}>
      <GeoMap
        markers={markers}
        route={report ? [report, stop] : undefined}
        insets={{ top: safeAreaInsets.top + MIN_TARGET_SIZE + spacing.sm, bottom: radius.sheet }}
        fallback={{ title: remainingTravel, message: isolateText(stop.line) }}
        style={StyleSheet.absoluteFill}
      />
      <Column gap="sm" style={[styles.overlay, { paddingTop: safeAreaInsets.top + spacing.sm }]}>
        <Row style={styles.instruction}>
          <Icon name="navigate" color="primary" />
          <Row grow wrap gap={null} justify="space-between" style={styles.instructionText}>
            <Text role="heading" variant="subtitle">
              {instruction}
            </Text>
            <Text color="secondary">{remainingTravel}</Text>
          </Row>
        </Row>
        <OfflineBanner />
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The map continues under the rounded corners of the panel below it.
  frame: { flex: 1, minHeight: '36%', marginBottom: -radius.sheet },
  overlay: { pointerEvents: 'none' },
  instruction: {
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  instructionText: { columnGap: spacing.sm },
}));
