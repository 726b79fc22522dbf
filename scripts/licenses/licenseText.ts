const COPYRIGHT_PATTERN = /^\W*(copyright:?\s+(\(c\)|©|\d{4})|©)/i;
/** "MIT License", "The MIT License (MIT)" and the like; the notice names its licence itself. */
const TITLE_PATTERN = /^\W*(the )?(MIT|ISC)( licen[sc]e)?( \(MIT\))?\W*$/i;

const RULER_PATTERN = /[-=]{4,}/g;

export interface LicenseText {
  /** The copyright lines. */
  attribution: string;
  /** The rest, one line a paragraph, so that equal terms are equal strings and wrap on a phone. */
  terms: string;
}

export function splitLicenseText(text: string): LicenseText {
  const lines = text
    .replace(RULER_PATTERN, '')
    .split(/\r?\n/)
    .map(line => line.trim());
  const copyrightIndex = lines.findIndex(line => COPYRIGHT_PATTERN.test(line));
  let endIndex = copyrightIndex;
  while (COPYRIGHT_PATTERN.test(lines[endIndex] ?? '')) {
    endIndex += 1;
  }
  // Later copyright lines belong to other parts of the package and stay beside their terms.
  const attribution = lines.splice(copyrightIndex, endIndex - copyrightIndex);
  const terms = lines
    .join('\n')
    .split(/\n{2,}/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '' && !TITLE_PATTERN.test(paragraph));
  return {attribution: attribution.join('\n'), terms: terms.join('\n\n')};
}
