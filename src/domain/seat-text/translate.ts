// A short word is common inside other words, so it counts only in its place in an address.
const afterValue = (characters: string) => `[${characters}](?<=[A-Z\\d] ?.)`;
const compassPoint = (syllable: string) => `${syllable}(?<![가-힣](?<![남북]).)(?!(?![동서측쪽])[가-힣])`;

/** The words of Korean and Chinese ticket sites, by the Japanese word that a ticket prints. */
const PATTERNS = {
  階: afterValue('층层層楼樓'),
  レベル: '레벨',
  ブロック: `블록|블럭|구역|${afterValue('区區')}(?<!京23区)`,
  列: afterValue('열排'),
  ゲート: '게이트|号门|號門',
  番: '[번号號座](?<=(?:[列段]|ブロック|[A-Z]\\d\\d?) ?[\\d~,-]{1,9}.)(?![門車室席])',
  塁: afterValue('루垒壘'),
  側: '[측侧]',
  通路: '통로|通道',
  // After another word it ends a hall's name.
  アリーナ: '아[리레]나(?<![가-힣A-Z][ -]?...)|아[리레]나석',
  スタンド: '스탠드|看台',
  センター: '센터(?<![가-힣]..)',
  内野: '내야|內野',
  外野: '외야',
  上段: '상단',
  下段: '하단',
  東: `${compassPoint('동')}|东`,
  西: compassPoint('서'),
  南: compassPoint('남'),
  北: compassPoint('북'),
};

const RULES = Object.entries(PATTERNS).map(([japanese, source]) => ({
  japanese,
  rule: new RegExp(source, 'g'),
}));

export const translate = (folded: string) =>
  RULES.reduce((text, { japanese, rule }) => text.replace(rule, japanese), folded);
