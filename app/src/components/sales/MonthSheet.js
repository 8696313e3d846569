import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import ChoiceTile from '../controls/ChoiceTile';
import Section from '../layout/Section';
import TileGrid from '../layout/TileGrid';
import Sheet from '../overlays/Sheet';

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
          <TileGrid>
            {months
              .filter((month) => getYear(month) === year)
              .reverse()
              .map(renderMonth)}
          </TileGrid>
        </Section>
      ))}
    </Sheet>
  );
}
