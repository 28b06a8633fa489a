const WEIGHTS = [3, 7, 3, 3, 7, 3, 3, 7, 3, 3, 7, 3, 3, 7, 3];

/** The six-digit institution code: banks pad three digits with zeros, others five with a 9. */
function toInstitutionCode(bankCode: string): string {
  return bankCode.padStart(6, bankCode.length === 5 ? '9' : '0');
}

/** The last digit of a NUBAN whose first nine digits are `serialNumber`. */
export function calculateNubanCheckDigit(bankCode: string, serialNumber: string): number {
  const digits = toInstitutionCode(bankCode) + serialNumber;
  const sum = WEIGHTS.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  return (10 - (sum % 10)) % 10;
}

/** False is only a warning: a wallet's account number is a phone number, with no check digit. */
export function isValidNuban(bankCode: string, accountNumber: string): boolean {
  const serialNumber = accountNumber.slice(0, 9);
  return accountNumber === `${serialNumber}${calculateNubanCheckDigit(bankCode, serialNumber)}`;
}
