export function Choice({ label, values, onChange }) {
  return (
    <label>
      {label}{' '}
      <select onChange={(event) => onChange(event.target.value)}>
        {values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
