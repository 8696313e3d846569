import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { floatingShadow, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { usePhotoUpload } from '../../hooks/files/usePhotoUpload';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import ProgressBar from '../data/ProgressBar';
import Photo from '../ui/Photo';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Shows the photo at `url`. `onChange` receives an uploaded photo, `{ id, url }`, or null when it is removed. */
export default function PhotoField({ url, storeType, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = usePhotoUpload(onChange);

  function renderControls() {
    if (upload.progress !== null) {
      return (
        <View style={styles.progressPanel}>
          <Text variant="label">{t('catalog.photo.uploading')}</Text>
          <ProgressBar fraction={upload.progress} label={t('catalog.photo.uploading')} />
        </View>
      );
    }
    if (!url) {
      return (
        <Button
          compact
          variant="secondary"
          icon="camera"
          label={t('catalog.photo.add')}
          style={styles.addButton}
          onPress={upload.mutate}
        />
      );
    }
    return (
      <Row style={styles.actions}>
        <IconButton
          variant="floating"
          icon="trash-outline"
          color="error"
          label={t('catalog.photo.remove')}
          onPress={() => onChange(null)}
        />
        <IconButton
          variant="floating"
          icon="camera"
          label={t('catalog.photo.change')}
          onPress={() => upload.mutate()}
        />
      </Row>
    );
  }

  return (
    <Photo url={url} size="detail" storeType={storeType} artSize={72} style={styles.photo}>
      {renderControls()}
    </Photo>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  photo: { height: 168, borderRadius: 0 },
  actions: { position: 'absolute', bottom: spacing.md, end: spacing.md },
  addButton: {
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  progressPanel: {
    position: 'absolute',
    bottom: spacing.md,
    start: spacing.md,
    end: spacing.md,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
