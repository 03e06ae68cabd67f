export const MAX_PASTE_CHARS = 20_000;

/** Listings read from one paste. The user is told when there are more. */
export const MAX_LISTINGS = 20;

/** Seats in all of those listings together. It stops a paste that names the whole venue again and again. */
export const MAX_LISTED_SEATS = 100_000;

/** Different things that one listing may say of its seat. The wordiest real ones say about ten. */
export const MAX_CLUES = 24;

/** Places offered to choose from. Beyond this the user is asked for the block. */
export const MAX_CHOICES = 40;

export const MAX_FIELD_CHARS = 60;

/** Values in one list, such as 1・3・5列. */
export const MAX_LIST_LENGTH = 40;

/** Values, units and venue words at which reading stops. Twenty wordy listings need under half. */
export const MAX_TOKENS = 2000;
