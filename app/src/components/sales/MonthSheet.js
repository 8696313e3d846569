import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/core/useFormat';
import ChoiceTile from '../controls/ChoiceTile';
import Section from '../layout/Section';
import Sheet from '../overlays/Sheet';
import Row from '../ui/Row';

export const MONTH_AND_YEAR_OPTIONS = { month: 'long', year: 'numeric' };

const getYear = (month) => month.startDate.slice(0, 4);

/** A calendar of `months`, each `{ key, startDate }`, given newest first. */
export default function MonthSheet({ months, selectedKey, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();

  const renderMonth = ({ key, startDate }) => (
    <ChoiceTile
      key={key}
      aria-label={formatLocalDate(startDate, MONTH_AND_YEAR_OPTIONS)}
      label={formatLocalDate(startDate, { month: 'long' })}
      selected={key === selectedKey}
      style={styles.month}
      onPress={() => {
        onClose();
        onSelect(key);
      }}
    />
  );

  return (
    <Sheet title={t('sales.chooseMonth')} onClose={onClose}>
      {[...new Set(months.map(getYear))].map((year) => (
        <Section key={year} title={year}>
          <Row align="stretch" wrap>
            {months
              .filter((month) => getYear(month) === year)
              .reverse()
              .map(renderMonth)}
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ month: { flexBasis: '30%', maxWidth: '32%', paddingHorizontal: 0 } });
