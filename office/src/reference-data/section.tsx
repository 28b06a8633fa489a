import { Database } from 'react-feather';
import type { Section } from '../shell/section';
import { ReferenceDataPage } from './reference-data-page';
import { ReferenceDataSetupNotice } from './setup-notice';

const roles = ['administrator'] as const;
const path = '/reference-data';

export const section: Section = {
  routes: [{ path, roles, Component: ReferenceDataPage }],
  navigation: [{ label: 'PFAs and banks', path, icon: Database, group: 'Setup', order: 10, roles }],
  setupNotices: [{ roles, Component: ReferenceDataSetupNotice }],
};
