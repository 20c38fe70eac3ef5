/** Joins the truthy class names with spaces. */
export function joinClasses(
  ...classNames: (string | false | null | undefined)[]
): string {
  return classNames.filter(Boolean).join(' ');
}
