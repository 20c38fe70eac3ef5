/** Replaces each `{{name}}` of `template` with `values[name]`, which is inserted as plain text. */
export function fillTemplate(
  template: string,
  values: Record<string, string>,
): string {
  return template.replace(/{{(\w+)}}/g, (_match, name) => values[name] ?? '');
}
