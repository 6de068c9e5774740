const ENTITY = /&(?:#x([0-9a-f]{1,8})|#(\d{1,8})|([a-z]{2,8}));/gi;

// XML's five, and those of HTML that turn up in descriptions.
// prettier-ignore
const NAMED = new Map(Object.entries({
  amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ', ndash: '–', mdash: '—', hellip: '…', middot: '·',
  bull: '•', lsquo: '‘', rsquo: '’', ldquo: '“', rdquo: '”', laquo: '«', raquo: '»', iexcl: '¡', iquest: '¿',
  euro: '€', pound: '£', yen: '¥', cent: '¢', copy: '©', reg: '®', trade: '™', deg: '°', times: '×', ordm: 'º',
  ordf: 'ª', szlig: 'ß', aelig: 'æ', AElig: 'Æ', oelig: 'œ', OElig: 'Œ', oslash: 'ø', Oslash: 'Ø',
}));

// HTML names an accented letter by the letter and its mark, as in "eacute".
// prettier-ignore
const MARKS = new Map(Object.entries({
  grave: '\u0300', acute: '\u0301', circ: '\u0302', tilde: '\u0303', uml: '\u0308', ring: '\u030a', caron: '\u030c',
  cedil: '\u0327',
}));

function characterOf(entity: string, hex?: string, decimal?: string, name?: string): string {
  if (name) {
    const mark = MARKS.get(name.slice(1));
    return NAMED.get(name) ?? (mark ? (name[0] + mark).normalize() : entity);
  }
  const code = hex ? parseInt(hex, 16) : Number(decimal);
  return code <= 0x10ffff ? String.fromCodePoint(code) : entity;
}

/** An ampersand that starts no known entity stays as it was typed. */
export const decodeEntities = (text: string): string => (text.includes('&') ? text.replace(ENTITY, characterOf) : text);

// Only HTML's own tags are dropped, so that "<ask for Rosa>" and "<a bit pricey>" survive.
const tags = (names: string) => new RegExp(`</?(?:${names})(?:\\s[^<>=]*=[^<>]*|\\s*/?)>`, 'gi');
const UNSEEN = /<(script|style|head)[\s>][^]*?(?:<\/\1\s*>|$)|<!--[^]*?(?:-->|$)|<!doctype[^<>]*>/gi;
const LINE_ENDS = tags('br|hr|p|div|h[1-6]|ul|ol|li|dl|dt|dd|table|tr|blockquote|pre|center|section|article|figure');
const CELLS = tags('td|th');
const INLINE = tags(
  'html|body|meta|link|tbody|thead|tfoot|a|b|i|u|s|em|strong|span|font|small|big|sub|sup|code|img|iframe|video|wbr',
);

/** A description, which may be HTML, as the words that it shows. */
export function plainText(description: string): string {
  if (!description.includes('<')) return decodeEntities(description).trim();
  const words = description.replace(UNSEEN, '').replace(LINE_ENDS, '\n').replace(CELLS, ' ').replace(INLINE, '');
  return decodeEntities(words)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
