import { groupThousands, readTypedAmount } from '@rumbu/contract';

/** Groups a plain number with at most two decimals. Returns null for any other text. */
function regroupDigits(text: string): string | null {
  const number = text.replaceAll(',', '');
  return /^([1-9]\d*(\.\d{0,2})?)?$/.test(number) ? groupThousands(number) : null;
}

/** The one character that `longer` has more than `shorter`, or null for any other difference. */
function findExtraCharacter(shorter: string, longer: string): string | null {
  for (let index = 0; index < longer.length; index++) {
    if (longer.slice(0, index) + longer.slice(index + 1) === shorter) return longer.charAt(index);
  }
  return null;
}

/** Rewrites a readable amount as "10,000" or "10,000.50", and leaves other text for validation. */
export function normalizeAmountText(text: string): string {
  const amount = readTypedAmount(text);
  return amount === null ? text : groupThousands(amount.replace(/\.00$/, ''));
}

/**
 * The amount field's text after an edit. Commas move only while they are all the field's own, so
 * that a separator the user typed, such as the decimal comma in "500,5", never changes the amount.
 */
export function applyAmountEdit(previousText: string, editedText: string): string {
  const typedCharacter = findExtraCharacter(previousText, editedText);
  const isKeystroke = (typedCharacter ?? findExtraCharacter(editedText, previousText)) !== null;
  if (!isKeystroke) return normalizeAmountText(editedText);
  const hasOwnSeparators = typedCharacter === ',' || regroupDigits(previousText) !== previousText;
  return hasOwnSeparators
    ? editedText
    : (regroupDigits(editedText) ?? editedText.replaceAll(',', ''));
}
