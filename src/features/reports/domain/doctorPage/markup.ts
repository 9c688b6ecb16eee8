/** Text that is already HTML. Only `markup` makes it, so a person's text can never pass for it. */
export class Markup {
  constructor(readonly html: string) {}
}

export type Content = Markup | string | number | false | undefined | readonly Content[];

const escapeText = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function htmlOf(content: Content): string {
  if (content instanceof Markup) return content.html;
  if (typeof content === 'object') return content.map(htmlOf).join('');
  return content === false || content === undefined ? '' : escapeText(String(content));
}

/** A template in which every value is escaped, unless it is itself such a template. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + htmlOf(values[index])).join(''));
}

/** A person's own words, kept from reordering their neighbours if they run right to left. */
export const typed = (text: string): Markup => markup`<bdi>${text}</bdi>`;

export const row = (cells: readonly Content[], className: string = ''): Markup =>
  markup`<tr class="${className}">${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;

interface Table {
  className: string;
  /** Repeated with the column names on each page that the table runs onto. */
  title?: Content;
  /** A row of headings that each span several columns. */
  over?: Content;
  columns: readonly string[];
  /** The column that has a rule on its left. */
  ruleBefore?: number;
  rows: readonly Markup[];
}

export function table({ className, title, over, columns, ruleBefore, rows }: Table): Markup {
  return markup`<table class="${className}">${ruleBefore && markup`<colgroup><col span="${ruleBefore}"><col class="ruled"></colgroup>`}<thead>
    ${title !== undefined && markup`<tr><td class="title" colspan="${columns.length}">${title}</td></tr>`}
    ${over}<tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr>
  </thead><tbody>${rows}</tbody></table>`;
}

export const section = (title: string, content: Content): Markup =>
  markup`<section><h2>${title}</h2>${content}</section>`;

// Pages come apart, so each says whose it is.
export const ownedHeading = (title: string, name: string): Markup =>
  markup`<h2>${title} · ${typed(name)}</h2>`;

/** How many letters it prints. */
export const textLength = (content: Content): number =>
  htmlOf(content)
    .replace(/<[^>]*>/g, '')
    .replace(/&#\d+;/g, ' ').length;

export const aside = (text: Content): Markup => markup`<p class="aside">${text}</p>`;
