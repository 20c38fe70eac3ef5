interface SwitchSelectProps {
  name: string;
  options: readonly string[];
  value: string;
  onChange(value: string): void;
}

export function SwitchSelect({
  name,
  options,
  value,
  onChange,
}: SwitchSelectProps) {
  return (
    <label>
      {name.replaceAll('_', ' ')}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
