/** About how wide a text sets, in Latin letters. A Japanese character counts as two. */
export const lettersIn = (text: string) => text.replace(/[\u3000-\uffff]/g, '  ').length;
