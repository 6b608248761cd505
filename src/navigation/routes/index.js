import { ACCOUNT_ROUTES } from './account.js';
import { BUDGET_ROUTES } from './budget.js';
import { BUILD_ROUTES } from './builds.js';
import { CHANGE_REQUEST_ROUTES } from './changeRequests.js';
import { DESIGN_ROUTES } from './design.js';
import { DOC_ROUTES } from './docs.js';
import { IMPORT_ROUTES } from './imports.js';
import { INBOX_ROUTES } from './inbox.js';
import { MEMBER_ROUTES } from './members.js';
import { MESSAGE_ROUTES } from './messages.js';
import { PROJECT_ROUTES } from './projects.js';
import { QA_ROUTES } from './qa.js';
import { REPORT_ROUTES } from './reports.js';
import { RISK_ROUTES } from './risks.js';
import { SPRINT_ROUTES } from './sprints.js';
import { TIMELINE_ROUTES } from './timeline.js';
import { WORKSPACE_ROUTES } from './workspace.js';

/**
 * The signed-in routes, by the tab in which their deep link opens. A route is
 * `{ name, path, getComponent }`, which loads its screen on first use, plus any of:
 * - `isDetail`: hides a phone's tab bar, and opens beside its list on a tablet in landscape
 * - `detailPlaceholder`: makes it such a list; `{ icon, title, message }` while nothing is selected
 * - `listRoute`: the `{ name, params? }` of the list that its deep link opens beneath it
 * - `isFullScreen`: covers both panes and the tab bar
 * - `isOutsideProject`: needs no current project
 */
export const ROUTES_BY_TAB = {
  DashboardTab: [
    ...PROJECT_ROUTES,
    ...MEMBER_ROUTES,
    ...SPRINT_ROUTES,
    ...BUDGET_ROUTES,
    ...TIMELINE_ROUTES,
    ...RISK_ROUTES,
    ...IMPORT_ROUTES,
    ...REPORT_ROUTES,
  ],
  WorkspaceTab: [
    ...WORKSPACE_ROUTES,
    ...CHANGE_REQUEST_ROUTES,
    ...BUILD_ROUTES,
    ...DESIGN_ROUTES,
    ...DOC_ROUTES,
    ...QA_ROUTES,
  ],
  MessagesTab: MESSAGE_ROUTES,
  InboxTab: INBOX_ROUTES,
  AccountTab: ACCOUNT_ROUTES,
};

export const ROUTES = Object.values(ROUTES_BY_TAB).flat();

export function getRouteDefinition(routeName) {
  return ROUTES.find(({ name }) => name === routeName);
}
