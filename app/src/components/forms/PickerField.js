import { joinDetails } from '../../utils/text';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import FieldFrame from './FieldFrame';

/** A field that shows `valueText` and opens a picker when pressed. */
export default function PickerField({ label, valueText, placeholder, icon = 'chevron-down', ...frameProps }) {
  return (
    <FieldFrame label={label} aria-label={joinDetails(label, valueText || placeholder)} {...frameProps}>
      <Text variant="bodyLarge" color={valueText ? 'text' : 'hint'} numberOfLines={1} grow>
        {valueText || placeholder}
      </Text>
      <Icon name={icon} size={18} color="hint" />
    </FieldFrame>
  );
}
