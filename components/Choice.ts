export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | undefined;
  onSelect(value: NoInfer<Value>): void;
  /** Names the group for screen readers. */
  label: string;
}
