import type { Feature } from '../feature';
import { awardEnrolmentCommissions } from './enrolment-commissions';
import { registerAgentMemberRoutes, registerAgentMoneyRoutes } from './routes';
import { registerStaffAgentPaymentRoutes, registerStaffAgentRoutes } from './staff-routes';

export const agentsFeature: Feature = {
  routes: [
    registerAgentMoneyRoutes,
    registerAgentMemberRoutes,
    registerStaffAgentRoutes,
    registerStaffAgentPaymentRoutes,
  ],
  sweeps: { awardEnrolmentCommissions },
};
