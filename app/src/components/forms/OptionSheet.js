import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeSearchText } from '../../utils/text';
import OptionCard from '../controls/OptionCard';
import OptionRow from '../controls/OptionRow';
import Sheet from '../overlays/Sheet';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Flag from '../ui/Flag';
import Text from '../ui/Text';
import SearchField from './SearchField';

const SEARCH_THRESHOLD = 12;
const MAX_VISIBLE_OPTION_COUNT = 50;
const PICTURE_SIZE = 32;

function renderPicture({ art, country }) {
  if (country) return <Flag country={country} size={PICTURE_SIZE} />;
  return art ? <Art name={art} size={PICTURE_SIZE} /> : null;
}

/**
 * A sheet for choosing one of `options`, each `{ value, label, description }` with optional `art`, or a `country`
 * whose flag is shown. Long lists get a search field.
 */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(normalizeSearchText(searchText)),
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
            leading={renderPicture(option)}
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
