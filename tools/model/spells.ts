/** The first and last index of each unbroken run of `true`. */
export const spellsOf = (flags: boolean[]) =>
  flags.flatMap((flag, first): [number, number][] =>
    flag && !flags[first - 1] ? [[first, [...flags, false].indexOf(false, first) - 1]] : [],
  );
