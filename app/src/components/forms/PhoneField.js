import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useDestinationStore } from '../../state/destinationStore';
import { buildInternationalPhone, CALLING_CODES, splitPhone } from '../../utils/account/phone';
import { isolateLeftToRight, joinDetails, normalizeDigits } from '../../utils/text';
import Touchable from '../controls/Touchable';
import Flag from '../ui/Flag';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import FormField from './FormField';
import OptionSheet from './OptionSheet';

const FALLBACK_COUNTRY = 'EG';

/**
 * A FormField with a country picker, which starts at `defaultCountry` or else at the country of the browsed city.
 * Its value is an international number, such as +201001234567, or empty.
 */
export default function PhoneField({ form, name, defaultCountry, ...fieldProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl } = useTheme();
  const cityCountry = useDestinationStore((state) => state.city?.country);
  const [chosenCountry, setChosenCountry] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const phone = splitPhone(useWatch({ control: form.control, name }) ?? '');
  const country =
    [phone.country, chosenCountry, defaultCountry, cityCountry].find((code) => code in CALLING_CODES) ??
    FALLBACK_COUNTRY;
  const { isSubmitted } = form.formState;

  function changePhone(text, textCountry) {
    const internationalPhone = buildInternationalPhone(normalizeDigits(text), textCountry);
    const nextPhone = splitPhone(internationalPhone);
    setChosenCountry(nextPhone.country ?? textCountry);
    form.setValue(name, nextPhone.nationalNumber === '' ? '' : internationalPhone, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  const countryButton = (
    <Touchable
      aria-label={joinDetails(t('account.callingCode'), isolateLeftToRight(CALLING_CODES[country]))}
      hitSlop={spacing.xs}
      style={[styles.countryButton, { flexDirection: isRtl ? 'row-reverse' : 'row' }]}
      onPress={() => setIsPickerOpen(true)}
    >
      {phone.nationalNumber.startsWith('+') ? (
        <Icon name="globe-outline" color="secondary" />
      ) : (
        <>
          <Flag country={country} size={24} />
          <Text variant="subtitle">{isolateLeftToRight(CALLING_CODES[country])}</Text>
        </>
      )}
      <Icon name="chevron-down" size={14} color="secondary" />
    </Touchable>
  );

  // The calling code is on the left in both directions, as in a written number.
  return (
    <>
      <FormField
        form={form}
        name={name}
        value={phone.nationalNumber}
        direction="ltr"
        inputMode="tel"
        autoComplete="tel"
        leading={!isRtl && countryButton}
        onChangeText={(text) => changePhone(text, country)}
        {...fieldProps}
      >
        {isRtl && countryButton}
      </FormField>
      {isPickerOpen && (
        <OptionSheet
          title={t('account.callingCode')}
          options={Object.entries(CALLING_CODES).map(([value, callingCode]) => ({
            value,
            country: value,
            label: t(`account.countries.${value}`),
            description: isolateLeftToRight(callingCode),
          }))}
          value={country}
          onChange={(nextCountry) => changePhone(phone.nationalNumber.replace(/^\+/, ''), nextCountry)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  countryButton: {
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.muted,
  },
}));
