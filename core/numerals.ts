/** The code point of zero in each script whose digits a keyboard or a locale produces. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0, 0x1c50, 0xff10,
];

/** Replaces the digits of other scripts with ASCII digits. */
export function convertToAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
    return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
  });
}

/** Removes the zero-width and bidirectional control characters that formatted and pasted amounts contain. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}
