import * as cardinals from 'make-plural/cardinals';
import * as categories from 'make-plural/pluralCategories';

type Language = Exclude<keyof typeof cardinals, 'default'>;

/** As much of `Intl.PluralRules` as i18next asks for. The phone's engine has none of it. */
export class PluralRules {
  private readonly language: Language;

  constructor(tag: string) {
    this.language = tag.split('-')[0] as Language;
  }

  select(count: number) {
    return cardinals[this.language](count);
  }

  resolvedOptions() {
    return { pluralCategories: [...categories[this.language].cardinal] };
  }
}
