export const languages = ['es', 'en'] as const;
export type Language = (typeof languages)[number];
export type Bilingual<Text = string> = Record<Language, Text>;

/** English for a phone or an Accept-Language header that puts it first; Spanish for any other. */
export const languageOf = (tag: string | undefined): Language =>
  /^\s*en\b/i.test(tag ?? '') ? 'en' : 'es';
