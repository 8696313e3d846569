import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import { findPresetLabel, ICONS_BY_PRESET_LABEL } from './addressLabels';

export default function AddressCard({ address, endIcon, isSelected = false, ...cardProps }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();

  return (
    <Card highlight={isSelected ? 'primaryFill' : undefined} {...cardProps}>
      <Row gap="md">
        <IconTile name={ICONS_BY_PRESET_LABEL[findPresetLabel(address.label)] ?? 'location'} />
        <Column grow>
          <Row wrap>
            <Text variant="subtitle">{address.label}</Text>
            {address.city.active ? (
              <Tag label={getTranslation(address.city)} />
            ) : (
              <Tag tone="warning" label={t('addresses.notServed')} />
            )}
          </Row>
          <Text color="secondary" numberOfLines={2}>
            {address.line}
          </Text>
          {Boolean(address.notes) && (
            <Text variant="caption" color="hint" numberOfLines={1}>
              {address.notes}
            </Text>
          )}
        </Column>
        <Icon name={endIcon} size={22} color={isSelected ? 'primary' : 'hint'} />
      </Row>
    </Card>
  );
}
