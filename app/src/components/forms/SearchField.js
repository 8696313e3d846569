import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import IconButton from '../controls/IconButton';
import TextField from './TextField';

const MAX_SEARCH_LENGTH = 100;

export default function SearchField({ placeholder, value, onChangeText, ...textFieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      label={placeholder}
      placeholder={placeholder}
      icon="search-outline"
      value={value}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeText}
      {...textFieldProps}
    >
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="hint"
          label={t('common.clear')}
          style={styles.clearButton}
          onPress={() => onChangeText('')}
        />
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({ clearButton: { marginEnd: -spacing.md } });
