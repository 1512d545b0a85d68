export const LANGUAGES = ['en', 'am'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The keys of an English resource, with any text as values. */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
