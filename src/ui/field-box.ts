import { SIZE, themedStyles } from './theme';

/** The box of every field, typed or picked. An outline thickens it, so that its content does not shift. */
export const useFieldBox = themedStyles((colours) => {
  const ringed = (colour: string) =>
    ({ borderColor: colour, outlineColor: colour, outlineStyle: 'solid', outlineWidth: 1 }) as const;
  return {
    box: {
      minHeight: SIZE.touch + 2,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderRadius: SIZE.radius,
      borderColor: colours.inkSoft,
      backgroundColor: colours.wash,
    },
    focused: ringed(colours.cobalt),
    invalid: ringed(colours.danger),
  };
});
