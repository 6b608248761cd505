import { ACCOUNT_SCENES } from './account.js';
import { AUTH_SCENES } from './auth.js';
import { BUDGET_SCENES } from './budget.js';
import { BUILD_SCENES } from './builds.js';
import { CHANGE_REQUEST_SCENES } from './changeRequests.js';
import { COMMON_SCENES } from './common.js';
import { DESIGN_SCENES } from './design.js';
import { DOC_SCENES } from './docs.js';
import { IMPORT_SCENES } from './imports.js';
import { INBOX_SCENES } from './inbox.js';
import { MEMBER_SCENES } from './members.js';
import { MESSAGE_SCENES } from './messages.js';
import { OVERVIEW_SCENES } from './overview.js';
import { QA_SCENES } from './qa.js';
import { REPORT_SCENES } from './reports.js';
import { RISK_SCENES } from './risks.js';
import { SPRINT_SCENES } from './sprints.js';
import { TIMELINE_SCENES } from './timeline.js';
import { WORKSPACE_SCENES } from './workspace.js';

export const SCENES = [
  ...ACCOUNT_SCENES,
  ...AUTH_SCENES,
  ...BUDGET_SCENES,
  ...BUILD_SCENES,
  ...CHANGE_REQUEST_SCENES,
  ...COMMON_SCENES,
  ...DESIGN_SCENES,
  ...DOC_SCENES,
  ...IMPORT_SCENES,
  ...INBOX_SCENES,
  ...MEMBER_SCENES,
  ...MESSAGE_SCENES,
  ...OVERVIEW_SCENES,
  ...QA_SCENES,
  ...REPORT_SCENES,
  ...RISK_SCENES,
  ...SPRINT_SCENES,
  ...TIMELINE_SCENES,
  ...WORKSPACE_SCENES,
];
