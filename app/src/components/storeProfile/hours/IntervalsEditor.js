import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import inputRules from '../../../services/generated/inputRules.json';
import { removeAtIndex, replaceAtIndex } from '../../../utils/lists';
import {
  buildNextInterval,
  DEFAULT_INTERVAL,
  isOvernight,
  isWholeDay,
  WHOLE_DAY_INTERVAL,
} from '../../../utils/storeProfile/hours';
import Button from '../../controls/Button';
import SegmentedControl from '../../controls/SegmentedControl';
import FieldGroup from '../../editors/FieldGroup';
import DateTimeField from '../../forms/DateTimeField';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';

const INTERVALS_BY_MODE = { custom: [DEFAULT_INTERVAL], wholeDay: [WHOLE_DAY_INTERVAL], closed: [] };
const MAX_INTERVAL_COUNT = inputRules.HoursOverrideInput.intervals.maxItems;

function getMode(intervals) {
  if (intervals.length === 0) return 'closed';
  return isWholeDay(intervals) ? 'wholeDay' : 'custom';
}

/** Edits the opening intervals of one day. */
export default function IntervalsEditor({ intervals, onChange }) {
  const { t } = useTranslation();
  const mode = getMode(intervals);

  const renderInterval = (interval, index) => (
    <FieldGroup
      key={index}
      title={t('storeProfile.hours.interval', { number: index + 1 })}
      accessory={
        isOvernight(interval) && <Tag tone="info" icon="moon" label={t('storeProfile.hours.overnight')} />
      }
      removeLabel={t('storeProfile.hours.removeInterval', { number: index + 1 })}
      onRemove={intervals.length > 1 ? () => onChange(removeAtIndex(intervals, index)) : undefined}
    >
      <Row wrap>
        {['open', 'close'].map((boundary) => (
          <DateTimeField
            key={boundary}
            mode="time"
            label={t(`storeProfile.hours.${boundary}`)}
            value={interval[boundary]}
            style={styles.field}
            onChange={(time) => onChange(replaceAtIndex(intervals, index, { ...interval, [boundary]: time }))}
          />
        ))}
      </Row>
    </FieldGroup>
  );

  return (
    <Column gap="md">
      <SegmentedControl
        options={Object.keys(INTERVALS_BY_MODE).map((value) => ({
          value,
          label: t(`storeProfile.hours.modes.${value}`),
        }))}
        value={mode}
        onChange={(newMode) => newMode !== mode && onChange(INTERVALS_BY_MODE[newMode])}
      />
      {mode === 'custom' && intervals.map(renderInterval)}
      {mode === 'custom' && intervals.length < MAX_INTERVAL_COUNT && (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={t('storeProfile.hours.addInterval')}
          onPress={() => onChange([...intervals, buildNextInterval(intervals.at(-1))])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, minWidth: '48%' } });
