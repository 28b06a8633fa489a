/** Leaves out the characters that are confused when read aloud or handwritten. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
