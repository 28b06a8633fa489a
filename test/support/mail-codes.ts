import type { TestStack } from './stack';

/** Every code that has been delivered to `email`, oldest first. */
export function listEmailedCodes(stack: TestStack, email: string) {
  return stack
    .listMailTo(email)
    .flatMap(({ text }) => /Your code is (\d{6})/.exec(text)?.[1] ?? []);
}
