import { number } from 'yup';

export interface NumberRange {
  min: number;
  max: number;
}

/** The rule for a number that is typed or comes in a link. It takes the full-width digits of a Japanese keyboard. */
export const numberIn = ({ min, max }: NumberRange) =>
  number()
    .transform((parsed: number, given: unknown) =>
      typeof given === 'string' && given.trim() ? Number(given.normalize('NFKC')) : parsed,
    )
    .required()
    .min(min)
    .max(max);
