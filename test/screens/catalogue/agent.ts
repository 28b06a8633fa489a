import { recordContribution } from '../../e2e/support/agent';
import { byButton, byHeading, byTab, byTextbox, defineScreens } from '../screen';
import { RECORDING_STEPS, REGISTRATION_STEPS } from './agent-flows';

const NEW_AGENT_EMAIL = 'agent.new@example.com';

export const AGENT_SCREENS = defineScreens(
  'agent',
  { client: 'app', email: 'agent@example.com' },
  {
    dashboard: {
      route: 'dashboard',
      taps: [],
      marker: byButton('Day sheet'),
      emptyEmail: NEW_AGENT_EMAIL,
    },
    members: {
      route: 'members',
      taps: [byTab('Members')],
      marker: byHeading('Members'),
      emptyEmail: NEW_AGENT_EMAIL,
      hasErrorState: true,
    },
    member: {
      route: 'member',
      taps: [byTab('Members'), byButton(/Amina Yusuf/)],
      marker: byHeading(/^(Amina Yusuf|Details)$/),
      hasErrorState: true,
    },
    'member-kyc': {
      route: 'member-kyc',
      taps: [byTab('Members'), byButton(/Blessing Etim/), byButton('KYC')],
      marker: byHeading(/^KYC$/),
      hasErrorState: true,
    },
    'member-kyc-form': {
      route: 'member-kyc-form',
      taps: [
        byTab('Members'),
        byButton(/Blessing Etim/),
        byButton('KYC'),
        byButton('Resubmit KYC'),
      ],
      marker: byHeading('KYC details'),
    },
    'member-contact': {
      route: 'member-contact',
      taps: [byTab('Members'), byButton(/Hauwa Garba/), byButton('Correct contact details')],
      marker: byHeading('Contact details'),
    },
    'add-member': {
      route: 'add-member',
      taps: [byButton('Add member')],
      marker: byTextbox('Full name'),
      submitLabel: 'Continue',
      steps: REGISTRATION_STEPS,
    },
    'choose-member': {
      route: 'record-contribution',
      taps: [byTab('Record')],
      marker: byHeading('Record contribution'),
      emptyEmail: NEW_AGENT_EMAIL,
    },
    'record-contribution': {
      route: 'record-contribution',
      taps: [byTab('Record'), byButton(/Amina Yusuf/)],
      marker: byTextbox('Amount'),
      submitLabel: 'Continue',
      steps: RECORDING_STEPS,
    },
    'queue-item': {
      route: 'queue-item',
      prepare: (page) => recordContribution(page, 'Chinedu Obi', '4000'),
      taps: [byTab('Queue'), byButton('Chinedu Obi')],
      marker: byHeading('Receipt'),
    },
    queue: {
      route: 'queue',
      taps: [byTab('Queue')],
      marker: byHeading('Queue'),
      emptyEmail: NEW_AGENT_EMAIL,
    },
    'day-sheet': {
      route: 'day-sheet',
      taps: [byButton('Day sheet')],
      marker: byHeading(/^Day sheet/i),
      emptyEmail: NEW_AGENT_EMAIL,
    },
    commissions: {
      route: 'commissions',
      taps: [byButton('Commissions')],
      marker: byHeading('Commissions'),
      emptyEmail: NEW_AGENT_EMAIL,
      hasErrorState: true,
    },
    'kyc-review': {
      route: 'kyc-review',
      taps: [byButton('KYC review')],
      marker: byHeading(/^KYC review/i),
      emptyEmail: NEW_AGENT_EMAIL,
      hasErrorState: true,
    },
    notifications: {
      route: 'notifications',
      taps: [byButton('Notifications')],
      marker: byHeading('Notifications'),
    },
    more: { route: 'agent-more', taps: [byTab('More')], marker: byHeading('More') },
  },
);
