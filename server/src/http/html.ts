import escapeHtml from 'escape-html';

/** Markup in which every interpolated value is already escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | Html[];

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}
