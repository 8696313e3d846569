import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionCard from '../controls/OptionCard';
import OptionRow from '../controls/OptionRow';
import Sheet from '../overlays/Sheet';
import Column from '../ui/Column';
import Text from '../ui/Text';
import SearchField from './SearchField';

const SEARCH_THRESHOLD = 12;
const MAX_VISIBLE_OPTION_COUNT = 50;

/** A sheet for choosing one of `options`, each `{ value, label, description }`. Long lists get a search field. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const isLongList = options.length > SEARCH_THRESHOLD;
  const Option = isLongList ? OptionRow : OptionCard;

  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isLongList && (
        <SearchField placeholder={t('common.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <Column gap="sm">
        {matchingOptions.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <Option
            key={String(option.value)}
            label={option.label}
            description={option.description}
            checked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
      {matchingOptions.length === 0 && <Text color="hint">{t('common.noMatches')}</Text>}
      {matchingOptions.length > MAX_VISIBLE_OPTION_COUNT && (
        <Text color="hint">{t('common.searchForMore')}</Text>
      )}
    </Sheet>
  );
}
