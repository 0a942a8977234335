/** The props of every control that picks one of a few values. */

export interface OneOf<Value extends string> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}
