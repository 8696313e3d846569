import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

export default function DateTimePicker({ mode, value, isDark, onConfirm, renderSheet }) {
  const [text, setText] = useState(format(value, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  return renderSheet(
    <input
      type={mode}
      aria-label={mode}
      defaultValue={text}
      style={{
        padding: 16,
        fontSize: 24,
        borderRadius: 12,
        border: '1px solid gray',
        colorScheme: isDark ? 'dark' : 'light',
      }}
      onChange={(event) => setText(event.target.value || text)}
    />,
    () => onConfirm(parseISO(mode === 'date' ? text : `2000-01-01T${text}`)),
  );
}
