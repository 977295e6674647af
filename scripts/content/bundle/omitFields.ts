export function omitFields<Entry extends object, Field extends keyof Entry>(
  record: Entry,
  fields: Field[],
): Omit<Entry, Field> {
  const copy = { ...record };
  for (const field of fields) Reflect.deleteProperty(copy, field);
  return copy;
}
