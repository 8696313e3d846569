import Row from './Row';
import Text from './Text';

/** A section heading. `children` go at its end. */
export default function SectionTitle({ title, style, children }) {
  return (
    <Row style={style}>
      <Text role="heading" variant="title" numberOfLines={2} grow>
        {title}
      </Text>
      {children}
    </Row>
  );
}
