import { VEHICLE_ART } from '../../../constants/art';
import { usePartnerText } from '../../../hooks/admin/usePartnerText';
import Column from '../../ui/Column';
import Photo from '../../ui/Photo';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import ArtThumbnail, { THUMBNAIL_STYLE } from '../ArtThumbnail';

/** A store's or rider's picture, name and summary. `children` go at the end. */
export default function PartnerHeader({ kind, partner, children }) {
  const { getName, getSummary } = usePartnerText();
  return (
    <Row gap="md">
      {kind === 'stores' ? (
        <Photo url={partner.photoUrl} storeType={partner.type} artSize={38} style={THUMBNAIL_STYLE} />
      ) : (
        <ArtThumbnail name={VEHICLE_ART[partner.vehicleType]} tint="infoTint" />
      )}
      <Column grow>
        <Text variant="subtitle" numberOfLines={2}>
          {getName(kind, partner)}
        </Text>
        <Text variant="caption" color="hint" numberOfLines={2}>
          {getSummary(kind, partner)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
