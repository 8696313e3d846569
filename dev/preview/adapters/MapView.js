import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import StreetPattern from './StreetPattern';

const KM_PER_DEGREE = 111.2;
const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

/** A drawn map that places markers to scale and can be dragged. It loads no tiles. */
export default function MapView({
  region,
  markers,
  route,
  circle,
  insets,
  theme,
  animationMs,
  isInteractive,
  onCenterChange,
}) {
  const patternId = useId();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const visibleHeight = Math.max(1, size.height - insets.top - insets.bottom);
  const pixelsPerDegree = Math.min(size.width / region.longitudeDelta, visibleHeight / region.latitudeDelta);
  const transition = `all ${animationMs}ms linear`;

  const projectPoint = ({ lat, lng }) => [
    size.width / 2 + (lng - region.longitude) * pixelsPerDegree,
    insets.top + visibleHeight / 2 - (lat - region.latitude) * pixelsPerDegree,
  ];

  const dragHandlers = {
    onPointerDown: (event) => event.currentTarget.setPointerCapture(event.pointerId),
    onPointerMove: ({ buttons, movementX, movementY }) => {
      if (buttons) setOffset(({ x, y }) => ({ x: x + movementX, y: y + movementY }));
    },
    onPointerUp: () =>
      onCenterChange?.({
        lat: region.latitude + offset.y / pixelsPerDegree,
        lng: region.longitude - offset.x / pixelsPerDegree,
      }),
  };

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <div style={{ ...FILL, touchAction: 'none', userSelect: 'none' }} {...(isInteractive && dragHandlers)}>
        <svg aria-hidden style={FILL}>
          <StreetPattern id={patternId} offset={offset} isDark={theme.isDark} />
          <rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </svg>
        {size.width > 0 && (
          <div style={{ ...FILL, translate: `${offset.x}px ${offset.y}px` }}>
            <svg aria-hidden stroke={theme.colors.primaryFill} style={{ ...FILL, overflow: 'visible' }}>
              {circle && (
                <circle
                  transform={`translate(${projectPoint(circle.center)})`}
                  r={(circle.radiusKm / KM_PER_DEGREE) * pixelsPerDegree}
                  fill={theme.colors.halo}
                />
              )}
              {route && (
                <path
                  d={`M${route.map(projectPoint).join('L')}`}
                  fill="none"
                  strokeWidth="4"
                  strokeLinecap="round"
                  strokeDasharray="1 10"
                  style={{ transition }}
                />
              )}
            </svg>
            {markers.map(({ id, point, content }) => {
              const [left, top] = projectPoint(point);
              return (
                <div key={id} style={{ position: 'absolute', left, top, translate: '-50% -50%', transition }}>
                  {content}
                </div>
              );
            })}
          </div>
        )}
      </div>
    </View>
  );
}
