import { addCalendarMonths } from '@rumbu/contract';
import { childrenApi, type Child, type NewChild } from '@rumbu/contract/api/children';
import { getToday } from '../../server/src/clock';
import { scanDocumentJob } from '../../server/src/documents/scan';
import type { Stack } from '../stack';
import { createClient } from './clients';
import { SAMPLE_FILES, uploadSampleDocument } from './documents';
import type { SampleMember } from './users';

interface ChildOptions extends Partial<NewChild> {
  /** The default is a file that scans clean. Null uploads nothing. */
  certificate?: Uint8Array | null;
}

/** The birth date of someone who has just turned `age` by the stack's clock. */
export function getBirthDateForAge(stack: Stack, age: number): string {
  return addCalendarMonths(getToday(stack.dependencies), -12 * age);
}

/** Adds a child through the API and scans the birth certificate. */
export async function createChild(
  stack: Stack,
  parent: SampleMember,
  { certificate = SAMPLE_FILES.birthCert, ...details }: ChildOptions = {},
): Promise<Child> {
  const callApi = createClient(stack, parent);
  const defaults = {
    fullName: 'Obi Okafor',
    dateOfBirth: getBirthDateForAge(stack, 6),
    pfaId: parent.pfaId,
  };
  const { id: childId } = await callApi(childrenApi.addChild, {
    body: { ...defaults, ...details },
  });
  if (certificate) {
    const documentId = await uploadSampleDocument(callApi, 'birthCert', {
      childId,
      content: certificate,
    });
    await scanDocumentJob.run(stack.dependencies, { documentId });
  }
  return callApi(childrenApi.getChild, { params: { childId } });
}
