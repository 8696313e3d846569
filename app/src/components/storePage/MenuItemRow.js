import { memo } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import ItemPhoto from '../browse/ItemPhoto';
import ItemPrice from '../browse/ItemPrice';
import Touchable from '../controls/Touchable';
import Skeleton from '../states/Skeleton';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import QuickAdd from './QuickAdd';

const PHOTO_SIZE = 104;
// Name and description share three lines, so every row has the same height.
const TEXT_LINE_COUNT = 3;
const MAX_SINGLE_LINE_NAME_LENGTH = 20;

export const MENU_ROW_HEIGHT = PHOTO_SIZE + 2 * spacing.md;

function MenuItemRow({ store, item, height, onOpen }) {
  const styles = useStyles();
  const { getTranslation } = useFormat();
  const name = getTranslation(item);
  const description = getTranslation(item, 'description');
  const nameLineCount = name.length > MAX_SINGLE_LINE_NAME_LENGTH || description === '' ? 2 : 1;

  return (
    <View style={[styles.container, { height }]}>
      <Touchable style={styles.row} onPress={() => onOpen(item)}>
        <Column grow>
          <Text variant="subtitle" numberOfLines={nameLineCount}>
            {name}
          </Text>
          {description !== '' && (
            <Text color="hint" numberOfLines={TEXT_LINE_COUNT - nameLineCount}>
              {description}
            </Text>
          )}
          <ItemPrice item={item} />
        </Column>
        <ItemPhoto item={item} storeType={store.type} size={PHOTO_SIZE} />
      </Touchable>
      <QuickAdd store={store} item={item} style={styles.quickAdd} onOpen={onOpen} />
    </View>
  );
}

export default memo(MenuItemRow);

export function MenuSkeleton() {
  const styles = useStyles();
  return [0, 1, 2, 3].map((index) => (
    <Row key={index} style={[styles.container, styles.row]}>
      <Column gap="md" grow>
        <Skeleton width="60%" height={18} />
        <Skeleton width="90%" />
        <Skeleton width="30%" height={18} />
      </Column>
      <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} shape="control" />
    </Row>
  ));
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { marginHorizontal: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  quickAdd: { top: spacing.md, end: 0, width: PHOTO_SIZE, height: PHOTO_SIZE },
}));
