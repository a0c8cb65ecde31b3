export type Params = Record<string, string | number>;

/** Fills `{{name}}` marks, the syntax that the app's translations use for the same texts. */
export function fillTemplate(template: string, params: Params = {}): string {
  return template.replace(/{{(\w+)}}/g, (_mark, name: string) => String(params[name] ?? ''));
}
