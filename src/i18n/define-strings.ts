interface Strings {
  [key: string]: string | Strings;
}

/**
 * Declares a namespace, and makes a key that only one language has a type error. Japanese needs the `_one`
 * forms too: Hermes has no `Intl.PluralRules`, and i18next then counts every language as it does English.
 */
export const defineStrings = <Keys extends Strings>(strings: { en: Keys; ja: NoInfer<Keys> }) => strings;
