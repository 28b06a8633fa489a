import type { Feature } from '../feature';
import { sendInvitationsJob } from './enrolment/invitation-job';
import { registerEnrolmentRoutes } from './enrolment/routes';
import { registerRemittanceRoutes } from './remittances/routes';
import { registerEmployerRoutes, registerLinkRoutes } from './routes';

export const employersFeature: Feature = {
  routes: [
    registerEmployerRoutes,
    registerLinkRoutes,
    registerEnrolmentRoutes,
    registerRemittanceRoutes,
  ],
  jobs: [sendInvitationsJob],
};
