import type { QuantityParts } from '@/translations/numberFormatters';

import type { Content, Markup } from './markup';
import { markup } from './markup';

export function renderSection(title: string, content: Content): Markup {
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

export function renderNote(text: string): Markup {
  return markup`<p><small>${text}</small></p>`;
}

export function renderQuantity({ value, unit }: QuantityParts): Markup {
  return markup`${value}${unit && markup`<small>&nbsp;${unit}</small>`}`;
}

/** One item of a `<dl class="figures">`. */
export function renderFigure(
  label: string,
  value: Content,
  caption?: Content,
): Markup {
  return markup`<div><dt>${label}</dt><dd>${value}</dd>${caption && markup`<dd>${caption}</dd>`}</div>`;
}

export function renderTableRow(cells: Content[], className = ''): Markup {
  return markup`<tr class="${className}">${cells.map(cell => markup`<td>${cell}</td>`)}</tr>`;
}

export function renderTable(
  headings: Content[],
  rows: Content,
  className = '',
): Markup {
  return markup`
    <table class="${className}">
      <thead><tr>${headings.map(heading => markup`<th>${heading}</th>`)}</tr></thead>
      <tbody>${rows}</tbody>
    </table>`;
}
