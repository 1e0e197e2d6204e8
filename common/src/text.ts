/** Letters whose stroke or ligature Unicode normalization does not remove. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

const NON_ASCII = /[\u0080-\uffff]/;

function removeAccentsAndTypography(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[æđıłøœß]/g, letter => ASCII_BY_LETTER[letter]);
}

/**
 * Returns the form of `text` that comparisons use: lower case, without
 * accents, with straight quotes and single spaces.
 */
export function normalizeText(text: string): string {
  return (NON_ASCII.test(text) ? removeAccentsAndTypography(text) : text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .toLowerCase();
}

/**
 * Replaces NUL characters and lone surrogates, which PostgreSQL rejects. The
 * length does not change, so offsets into `text` stay valid.
 */
export function replaceUnstorableCharacters(text: string): string {
  return text
    .replaceAll('\0', ' ')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, match =>
      match.length === 2 ? match : '\ufffd',
    );
}
