import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useAdapters } from '../../../context/ServicesContext';
import IconButton from '../../controls/IconButton';
import Sheet from '../../overlays/Sheet';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import SectionTitle from '../../ui/SectionTitle';
import Tag from '../../ui/Tag';
import RiderMap from './RiderMap';

export default function RidersSection({ board, city }) {
  const { t } = useTranslation();
  const hasMap = useAdapters().MapView !== null;
  const [isExpanded, setIsExpanded] = useState(false);
  const idleRiderCount = board.onlineRiderCount - board.busyRiderCount;

  const legend = (
    <Row wrap style={styles.legend}>
      <Tag tone="success" icon="bicycle" label={`${t('admin.live.idle')} ${idleRiderCount}`} />
      <Tag tone="primary" icon="bicycle" label={`${t('admin.live.busy')} ${board.busyRiderCount}`} />
    </Row>
  );

  return (
    <>
      <SectionTitle title={t('admin.live.ridersOnMap')} />
      <Card padded={false}>
        <RiderMap board={board} city={city} isInteractive={false} style={styles.preview} />
        {hasMap && (
          <IconButton
            variant="floating"
            icon="expand-outline"
            label={t('admin.live.expandMap')}
            style={styles.expandButton}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {legend}
      </Card>
      {isExpanded && (
        <Sheet title={t('admin.live.ridersOnMap')} scroll={false} onClose={() => setIsExpanded(false)}>
          {legend}
          <RiderMap isInteractive board={board} city={city} style={styles.fullMap} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220, pointerEvents: 'none' },
  fullMap: { flex: 1 },
  expandButton: { position: 'absolute', top: spacing.md, end: spacing.md },
  legend: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
