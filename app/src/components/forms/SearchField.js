import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import inputRules from '../../services/generated/inputRules.json';
import IconButton from '../controls/IconButton';
import TextField from './TextField';

export default function SearchField({ placeholder, value, onChangeText, ...textFieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      label={placeholder}
      placeholder={placeholder}
      icon="search-outline"
      value={value}
      maxLength={inputRules.SearchQuery.q.maxLength}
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
