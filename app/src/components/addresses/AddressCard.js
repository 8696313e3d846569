import { useTranslation } from 'react-i18next';

import { useAddressLabels } from '../../hooks/addresses/useAddressLabels';
import { useFormat } from '../../hooks/core/useFormat';
import { isolateText } from '../../utils/text';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

export default function AddressCard({ address, endIcon, isSelected = false, ...cardProps }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const label = useAddressLabels().describeLabel(address.label);

  return (
    <Card highlight={isSelected ? 'primaryFill' : undefined} {...cardProps}>
      <Row gap="md">
        <IconTile name={label.icon} />
        <Column grow>
          <Row wrap>
            <Text variant="subtitle">{label.text}</Text>
            {address.city.active ? (
              <Tag label={getTranslation(address.city)} />
            ) : (
              <Tag tone="warning" label={t('addresses.notServed')} />
            )}
          </Row>
          <Text color="secondary" numberOfLines={2}>
            {isolateText(address.line)}
          </Text>
          {Boolean(address.notes) && (
            <Text variant="caption" color="hint" numberOfLines={1}>
              {isolateText(address.notes)}
            </Text>
          )}
        </Column>
        <Icon name={endIcon} size={22} color={isSelected ? 'primary' : 'hint'} />
      </Row>
    </Card>
  );
}
