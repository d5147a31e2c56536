/** The form in which names are compared and searched: no accents, case or extra spaces. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

const MINOR_WORD = /^(de|del|el|la|las|los|y)$/i;

/** Up to two letters: "Panadería La Espiga" gives "PE". Empty for a name with no letter or digit. */
export function getInitials(name: string): string {
  const words = name.normalize().match(/[a-z0-9áéíóúüñ][^\s-]*/gi) ?? [];
  const majorWords = words.filter(word => !MINOR_WORD.test(word));
  return (majorWords.length > 0 ? majorWords : words)
    .slice(0, 2)
    .map(word => word.charAt(0).toUpperCase())
    .join('');
}
