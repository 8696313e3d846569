const PALETTES = {
  light: { land: '#ECEFE9', road: '#FFFFFF', park: '#D3EBCD', water: '#C6E0F7' },
  dark: { land: '#1B2431', road: '#2F3B4D', park: '#1C3529', water: '#14304D' },
};

/** An invented street plan that repeats in every direction, shifted by `offset` pixels. */
export default function StreetPattern({ id, offset, isDark }) {
  const { land, road, park, water } = PALETTES[isDark ? 'dark' : 'light'];
  return (
    <pattern
      id={id}
      width="640"
      height="640"
      patternUnits="userSpaceOnUse"
      patternTransform={`translate(${offset.x} ${offset.y}) rotate(-14)`}
    >
      <rect width="640" height="640" fill={land} />
      <path d="M160 240h160v80H160zM480 480h80v80h-80z" fill={park} />
      {[0, 80, 160, 240, 320, 400, 480, 560, 640].map((position) => (
        <path
          key={position}
          d={`M${position} 0v640M0 ${position}h640`}
          stroke={road}
          strokeWidth={position % 320 === 160 ? 11 : 4}
        />
      ))}
      <path
        d="M604 0c24 160-24 160 0 320s-24 160 0 320"
        fill="none"
        stroke={water}
        strokeWidth="44"
        strokeLinecap="square"
      />
    </pattern>
  );
}
