import type { TestStack } from './stack';

export function readEmailedCode(mailText: string) {
  return /Your code is (\d{6})/.exec(mailText)?.[1];
}

/** Every code that has been delivered to `email`, oldest first. */
export function listEmailedCodes(stack: TestStack, email: string) {
  return stack.listMailTo(email).flatMap(({ text }) => readEmailedCode(text) ?? []);
}
