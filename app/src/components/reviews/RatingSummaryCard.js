import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../utils/format';
import ProgressBar from '../data/ProgressBar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Stars, { STAR_VALUES } from './Stars';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

function AspectAverage({ icon, label, average }) {
  return (
    <Row grow accessible gap="md">
      <IconTile name={icon} />
      <Column grow>
        <Text variant="subtitle">{average.toFixed(1)}</Text>
        <Text variant="caption" color="hint">
          {label}
        </Text>
      </Column>
    </Row>
  );
}

export default function RatingSummaryCard({ summary }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, starCounts, qualityAvg, deliveryAvg } = summary;
  return (
    <Card>
      <Row gap="xl">
        <Column align="center" gap="xs">
          <Text variant="display">{ratingAvg.toFixed(1)}</Text>
          <Stars value={ratingAvg} />
          <Text variant="caption" color="hint">
            {t('reviews.count', { count: ratingCount, total: formatNumber(ratingCount) })}
          </Text>
        </Column>
        <Column grow>
          {DESCENDING_STAR_VALUES.map((stars) => (
            <Row key={stars}>
              <Text aria-hidden variant="caption" color="secondary" style={styles.starLabel}>
                {stars}
              </Text>
              <ProgressBar
                color="star"
                label={t('reviews.starsOutOfFive', { value: stars })}
                fraction={starCounts[stars - 1] / ratingCount}
                style={styles.bar}
              />
            </Row>
          ))}
        </Column>
      </Row>
      <Divider />
      <Row>
        <AspectAverage icon="ribbon" label={t('reviews.aspects.qualityStars')} average={qualityAvg} />
        <AspectAverage icon="bicycle" label={t('reviews.aspects.deliveryStars')} average={deliveryAvg} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ starLabel: { minWidth: 10 }, bar: { flex: 1 } });
