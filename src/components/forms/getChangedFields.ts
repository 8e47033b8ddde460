/**
 * The fields of `edited` that differ from `initial`, the same form's values when it opened. Writing only
 * these keeps a form that was left open from undoing another device's edit.
 */
export function getChangedFields<Fields extends object>(initial: Fields, edited: Fields): Partial<Fields> {
  const entries = Object.entries(edited).filter(([name, value]) => value !== initial[name as keyof Fields]);
  return Object.fromEntries(entries) as Partial<Fields>;
}
