import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../hooks/account/useSignIn';
import { useConfig } from '../../hooks/core/useConfig';
import { useErrorMessage } from '../../hooks/core/useErrorMessage';
import { useApiForm } from '../../hooks/forms/useApiForm';
import BrandScreen from '../brand/BrandScreen';
import Button from '../controls/Button';
import SegmentedControl from '../controls/SegmentedControl';
import FormField from '../forms/FormField';
import PhoneField from '../forms/PhoneField';
import RequestNotice from './RequestNotice';

const CHANNEL_ICONS = { phone: 'call-outline', email: 'mail-outline' };
const FIELDS_BY_ERROR_CODE = { invalid_phone: 'phone', invalid_email: 'email' };
// Every installation can send e-mail, so the form works before the server's configuration has loaded.
const DEFAULT_CHANNELS = ['email'];

/** Asks for a phone number or an e-mail address. `initialIdentity` is what the user entered before going back. */
export default function IdentityStep({ initialIdentity = {}, onChallenge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const channels = useConfig().data?.signInChannels ?? DEFAULT_CHANNELS;
  const [chosenChannel, setChosenChannel] = useState(Object.keys(initialIdentity)[0]);
  const channel = channels.includes(chosenChannel) ? chosenChannel : channels[0];
  const requestCode = useRequestCode(onChallenge);
  const form = useApiForm({
    schemaName: 'CodeRequest',
    defaultValues: { phone: '', email: '', ...initialIdentity },
    fieldsByErrorCode: FIELDS_BY_ERROR_CODE,
  });
  const requestError = requestCode.error?.code in FIELDS_BY_ERROR_CODE ? null : requestCode.error;
  const submitIdentity = form.createSubmitHandler((values) =>
    requestCode.mutateAsync({ [channel]: values[channel] }),
  );

  function changeChannel(nextChannel) {
    setChosenChannel(nextChannel);
    form.clearErrors();
    requestCode.reset();
  }

  const fieldProps = {
    form,
    name: channel,
    rule: { required: true },
    label: t(`signIn.${channel}.label`),
    onFocus: () => setChosenChannel(channel),
    onSubmitEditing: submitIdentity,
  };

  return (
    <BrandScreen
      title={t('signIn.title')}
      message={t('signIn.message')}
      footer={
        <>
          <RequestNotice
            isPending={form.isSubmitting}
            errorMessage={requestError && getErrorMessage(requestError)}
          />
          <Button
            label={t(requestCode.error?.isTransient ? 'common.retry' : 'signIn.sendCode')}
            loading={form.isSubmitting}
            onPress={submitIdentity}
          />
        </>
      }
      onBack={() => navigation.goBack()}
    >
      {channels.length > 1 && (
        <SegmentedControl
          options={channels.map((value) => ({
            value,
            label: t(`signIn.${value}.tab`),
            icon: CHANNEL_ICONS[value],
          }))}
          value={channel}
          onChange={changeChannel}
        />
      )}
      {channel === 'phone' ? (
        <PhoneField {...fieldProps} />
      ) : (
        <FormField
          direction="ltr"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          {...fieldProps}
        />
      )}
      <Button
        compact
        variant="text"
        icon="shield-checkmark-outline"
        label={t('privacy.link')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </BrandScreen>
  );
}
