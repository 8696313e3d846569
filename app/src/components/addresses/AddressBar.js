import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useAddressLabels } from '../../hooks/addresses/useAddressLabels';
import { useFormat } from '../../hooks/core/useFormat';
import { useIsNarrowWindow } from '../../hooks/core/useIsNarrowWindow';
import { useDestinationStore } from '../../state/destinationStore';
import { isolateText, joinDetails } from '../../utils/text';
import Touchable from '../controls/Touchable';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import DestinationSheet from './DestinationSheet';

/** Shows where orders go and opens the sheet that changes it. It fills the free width of its row. */
export default function AddressBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const { getTranslation } = useFormat();
  const { city, point, address } = useDestinationStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { describeLabel } = useAddressLabels();
  const name = address ? describeLabel(address.label).text : getTranslation(city);
  const street = address?.line.split(/[,،]/)[0];
  const detail = street ?? t(point ? 'addresses.nearYou' : 'addresses.cityCenter');
  // Android takes a paragraph's direction from its first letter that is not isolated.
  const destination = joinDetails(isRtl ? name : isolateText(name), isolateText(detail));

  return (
    <>
      <Touchable
        aria-label={joinDetails(t('addresses.deliverTo'), name, detail)}
        style={styles.bar}
        onPress={() => setIsSheetOpen(true)}
      >
        {!isNarrowWindow && (
          <View style={styles.pin}>
            <Icon name="location" color="primary" />
          </View>
        )}
        <Column grow>
          <Text variant="caption" color="hint">
            {t('addresses.deliverTo')}
          </Text>
          <Row gap="xs">
            <Text variant="subtitle" numberOfLines={1} style={styles.destination}>
              {destination}
            </Text>
            <Icon name="chevron-down" size={16} />
          </Row>
        </Column>
      </Touchable>
      {isSheetOpen && <DestinationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pin: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  destination: { flexShrink: 1 },
}));
