import { usePreference } from './use-preference';

const NAIRA_AMOUNT = /[+−]?₦\d+(?:[,.]\d+)*(?:k|m|bn|tn)?/g;
const MASKED_AMOUNT = '₦••••••';

/** Returns a function that masks each formatted amount in a text while the hide switch is on. */
export function useAmountMask(): (text: string) => string {
  const [areAmountsHidden] = usePreference('areAmountsHidden');
  return (text) => (areAmountsHidden ? text.replace(NAIRA_AMOUNT, MASKED_AMOUNT) : text);
}
