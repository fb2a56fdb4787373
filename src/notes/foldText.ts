/** Letters whose mark is part of them, so that decomposing leaves it on, and forms that keyboards swap. */
const PLAIN: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ', '’': "'" };

/** For searching: drops case, accents however they were encoded, and Hebrew and Arabic vowel marks. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u05b0-\u05bc\u064b-\u065f]/g, '')
    .replace(/[øłđıßæœς’]/g, (letter) => PLAIN[letter]);
}
