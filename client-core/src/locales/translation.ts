import type { en } from './en';

type TranslatedKey<
  Key,
  PluralForm extends string,
> = Key extends `${infer BaseKey}_other`
  ? Key | `${BaseKey}_${PluralForm}`
  : Key;

type TranslatedSection<Section, PluralForm extends string> = {
  [
    Key in keyof Section as TranslatedKey<Key, PluralForm>
  ]: Section[Key] extends string
    ? string
    : TranslatedSection<Section[Key], PluralForm>;
};

/** The English keys. `PluralForm` lists the language's CLDR plural categories besides `one` and `other`. */
export type Translation<PluralForm extends string> = TranslatedSection<
  typeof en,
  PluralForm
>;
