import type { PreviewState } from '../previewState';
import { updatePreviewState, usePreviewState } from '../previewStore';

type KeyOfType<Value> = {
  [Key in keyof PreviewState]: PreviewState[Key] extends Value ? Key : never;
}[keyof PreviewState];

interface FieldProps<Key> {
  label: string;
  name: Key;
}

export function CheckboxField({ label, name }: FieldProps<KeyOfType<boolean>>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={usePreviewState()[name]}
        onChange={event => updatePreviewState({ [name]: event.target.checked })}
      />
    </label>
  );
}

interface RangeFieldProps extends FieldProps<KeyOfType<number>> {
  min: number;
  max: number;
  step: number;
}

export function RangeField({ label, name, ...range }: RangeFieldProps) {
  const value = usePreviewState()[name];
  return (
    <label>
      {label}
      <output>{value}</output>
      <input
        type="range"
        aria-label={label}
        value={value}
        onChange={event =>
          updatePreviewState({ [name]: event.target.valueAsNumber })
        }
        {...range}
      />
    </label>
  );
}

interface SelectFieldProps<
  Key extends KeyOfType<string>,
> extends FieldProps<Key> {
  optionLabels: Record<PreviewState[Key], string>;
}

export function SelectField<Key extends KeyOfType<string>>({
  label,
  name,
  optionLabels,
}: SelectFieldProps<Key>) {
  return (
    <label>
      {label}
      <select
        value={usePreviewState()[name]}
        onChange={event => updatePreviewState({ [name]: event.target.value })}
      >
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
