/** A heading such as 【求】 or 譲:, and not the same character inside a sentence. */
const heading = (words: string) =>
  `(?:(?<![ぁ-龥])(?:${words})(?=[】\\])》〉>:→⇒ \\n])|(?<=^|\\n)(?:${words})(?![ぁ-ん一-龥]))`;

const GIVEN = heading('譲|譲渡|お譲り|譲ります|出|変更後|新座席');
const NOT_GIVEN = heading('求|求む|求めます|希望|変更前|旧座席');

const HAS_GIVEN = new RegExp(GIVEN);
/** The rest of the heading's line, or the next line if it stands alone. */
const UNDER_NOT_GIVEN = new RegExp(
  `${NOT_GIVEN}[】\\])》〉>: ]{0,3}\\n?(?:(?!${GIVEN})[^\\n【]){0,200}`,
  'g',
);
const PAST = /(?:前回|昨年|去年|前の時)[はも][^\n。()]{1,30}?(?:でした|だった)/g;
const PLACE = /[\dA-Z] ?[列段]|ブロ|ROW|(?<![A-Z])[A-Z]-?\d/;

/** Takes out the seat that a swap asks for, or that its writer once had, if the text has a seat besides. */
export function withoutOtherSeats(folded: string): string {
  const rest = (HAS_GIVEN.test(folded) ? folded.replace(UNDER_NOT_GIVEN, '】…') : folded).replace(PAST, '…');
  return rest === folded || PLACE.test(rest) ? rest : folded;
}
