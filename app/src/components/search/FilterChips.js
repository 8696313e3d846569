import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterOptions } from '../../hooks/browse/useFilterOptions';
import { updateFilter } from '../../utils/browse/filters';
import Chip from '../controls/Chip';
import OptionSheet from '../forms/OptionSheet';
import HorizontalScroll from '../layout/HorizontalScroll';

const SORTS = ['distance', 'rating'];

/** The sort, then a removable chip for each filter that is set, then a chip that sets each of the others. */
export default function FilterChips({ sort, filters, onChangeSort, onChangeFilters }) {
  const { t } = useTranslation();
  const optionsByFilter = useFilterOptions(filters.category);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const filterNames = Object.keys(optionsByFilter);
  const setFilter = (name, value) => onChangeFilters(updateFilter(filters, name, value));

  function renderActiveFilter(name) {
    const { label, icon } = optionsByFilter[name].find((option) => option.value === filters[name]);
    return (
      <Chip
        key={name}
        selected
        label={label}
        icon={icon}
        endIcon="close"
        aria-label={t('search.removeFilter', { label })}
        onPress={() => setFilter(name, undefined)}
      />
    );
  }

  function renderUnsetFilter(name) {
    return (
      <Chip
        key={name}
        label={t(`search.filters.${name}`)}
        endIcon="chevron-down"
        onPress={() => setOpenSheetName(name)}
      />
    );
  }

  return (
    <>
      <HorizontalScroll>
        <Chip
          label={t(`search.sorts.${sort}`)}
          icon="swap-vertical"
          onPress={() => setOpenSheetName('sort')}
        />
        {filterNames.filter((name) => filters[name]).map(renderActiveFilter)}
        {filterNames.filter((name) => !filters[name]).map(renderUnsetFilter)}
      </HorizontalScroll>
      {openSheetName === 'sort' && (
        <OptionSheet
          title={t('search.sortTitle')}
          options={SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
          value={sort}
          onChange={onChangeSort}
          onClose={closeSheet}
        />
      )}
      {filterNames.includes(openSheetName) && (
        <OptionSheet
          title={t(`search.filters.${openSheetName}`)}
          options={optionsByFilter[openSheetName]}
          onChange={(value) => setFilter(openSheetName, value)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
