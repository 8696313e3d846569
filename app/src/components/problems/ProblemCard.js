import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import { joinDetails } from '../../utils/text';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

export const RESOLUTION_PRESETS = ['refunded', 'settled_by_phone', 'followed_up', 'no_fault_found'];

/** A problem report with its outcome. `children` go at the bottom. */
export default function ProblemCard({ problem, reporterLabel, timeZone, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime } = useFormat();
  const { resolution } = problem;
  const isResolved = problem.resolvedAt !== null;
  const tone = isResolved ? 'success' : 'warning';

  return (
    <Card>
      <Row gap="md">
        <IconTile name={isResolved ? 'checkmark-done' : 'flag'} tone={tone} />
        <Column grow>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="label">{t(`problems.categories.${problem.category}`)}</Text>
            <Tag tone={tone} label={t(isResolved ? 'problems.resolved' : 'problems.open')} />
          </Row>
          <Text variant="caption" color="hint">
            {joinDetails(reporterLabel, formatDayAndTime(problem.createdAt, timeZone))}
          </Text>
        </Column>
      </Row>
      {Boolean(problem.description) && <Text color="secondary">{problem.description}</Text>}
      {Boolean(resolution) && (
        <Column style={styles.resolution}>
          <Text variant="caption" color="secondary">
            {t('problems.supportReply')}
          </Text>
          <Text>
            {RESOLUTION_PRESETS.includes(resolution) ? t(`problems.resolutions.${resolution}`) : resolution}
          </Text>
        </Column>
      )}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  resolution: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.muted },
}));
