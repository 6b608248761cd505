export const ROLE_DETAILS = {
  manager: {
    label: 'Manager',
    tone: 'accent',
    description: 'Runs sprints, budget and members, and approves changes',
  },
  engineer: {
    label: 'Engineer',
    tone: 'primary',
    description: 'Works on the backlog, builds, docs and QA',
  },
  stakeholder: {
    label: 'Stakeholder',
    tone: 'neutral',
    description: 'Follows the project and comments on changes',
  },
};
