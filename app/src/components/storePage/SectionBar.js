import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import Chip from '../controls/Chip';
import HorizontalScroll from '../layout/HorizontalScroll';

/** A row of `options`, each `{ value, label }`, that keeps the selected one centered. */
export default function SectionBar({ options, value, onChange }) {
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef(null);
  const [chipCenters, setChipCenters] = useState({});
  const selectedCenter = chipCenters[value];

  useEffect(() => {
    // Layouts and scroll offsets both count from the left edge, in either direction.
    if (selectedCenter) scrollRef.current.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  return (
    <HorizontalScroll ref={scrollRef}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 }))
          }
        />
      ))}
    </HorizontalScroll>
  );
}
