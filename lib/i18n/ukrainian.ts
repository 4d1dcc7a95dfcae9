import type { en } from './en';

type PluralForm = 'one' | 'few' | 'many' | 'other';

type Translated<Texts> = {
  [
    Key in keyof Texts as Key extends `${infer Stem}_other` ? `${Stem}_${PluralForm}` : Key
  ]: Texts[Key] extends string ? string : Translated<Texts[Key]>;
};

/** The keys of an English namespace, with each plural in Ukrainian's four forms. */
export type Ukrainian<Namespace extends keyof typeof en> = Translated<(typeof en)[Namespace]>;
