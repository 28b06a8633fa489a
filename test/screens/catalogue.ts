import { AGENT_SCREENS } from './catalogue/agent';
import { MEMBER_SCREENS } from './catalogue/member';
import { OFFICE_SCREENS } from './catalogue/office';
import { SIGNED_OUT_SCREENS } from './catalogue/signed-out';

/** Every screen of the app and the office, on the data of dev/seed.ts. */
export const SCREENS = [
  ...SIGNED_OUT_SCREENS,
  ...MEMBER_SCREENS,
  ...AGENT_SCREENS,
  ...OFFICE_SCREENS,
];
