import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own input, behind the props of @react-native-community/datetimepicker. */
export function BrowserDateTimePicker({ mode, value, maximumDate, accentColor, onValueChange }) {
  const pattern = PATTERNS[mode];

  function handleChange(event) {
    if (event.target.checkValidity())
      onValueChange(event, parse(event.target.value, pattern, value));
  }

  return (
    <input
      required
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={format(value, pattern)}
      min={mode === 'date' ? '1970-01-02' : undefined}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={handleChange}
      style={{
        margin: '4px 0 10px',
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 12,
        background: 'none',
        font: '18px Inter_500Medium',
      }}
    />
  );
}
