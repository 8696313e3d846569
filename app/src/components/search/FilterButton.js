import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTROL_HEIGHT, radius } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import IconButton from '../controls/IconButton';
import FilterSheet from './FilterSheet';

export default function FilterButton({ filters, isActive, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="options-outline"
        color={isActive ? 'primary' : 'text'}
        label={t('search.filtersTitle')}
        style={[styles.button, isActive && styles.active]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FilterSheet filters={filters} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary },
}));
