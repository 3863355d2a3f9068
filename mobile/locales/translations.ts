import type { en } from './en';

/** Chinese has one plural form, so it omits the `_one` keys. Any other missing or extra key is a type error. */
type Translated<Source> = {
  [Key in keyof Source as Exclude<Key, `${string}_one`>]: Source[Key] extends string ? string : Translated<Source[Key]>;
};

export type Translations = Translated<typeof en>;
