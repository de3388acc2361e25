import { escape } from 'es-toolkit/string/escape';

/** HTML or SVG source in which all text is escaped. */
export interface Markup {
  source: string;
}

/** `false`, `null` and `undefined` render nothing, as in JSX. */
export type Content =
  Markup | string | number | false | null | undefined | Content[];

function serializeContent(content: Content): string {
  if (typeof content === 'string') return escape(content);
  if (typeof content === 'number') return String(content);
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return content ? content.source : '';
}

/** A template tag that escapes every interpolated string. */
export function markup(
  literals: TemplateStringsArray,
  ...values: Content[]
): Markup {
  const parts = literals.map(
    (literal, index) => literal + serializeContent(values[index]),
  );
  return { source: parts.join('') };
}
