import { formatItemKey } from '../../domain/project.js';
import { ITEM_STATUS_DETAILS } from './backlog.js';
import { BUG_STATUS_DETAILS } from './bugs.js';
import { CHANGE_REQUEST_ICON, CHANGE_REQUEST_STATUS_DETAILS } from './changeRequests.js';
import { DOC_TYPE_DETAILS } from './docs.js';

/** What search covers, by collection name. */
export const SEARCH_SOURCES = {
  backlogItems: {
    label: 'Items',
    getAppearance: () => ({ icon: 'list-outline', tone: 'accent' }),
    routeName: 'BacklogItem',
    idParameterName: 'itemId',
    getText: (item, project) => ({
      title: `${formatItemKey(project, item)} ${item.title}`,
      body: item.description,
    }),
    getCaption: (item) => `Item · ${ITEM_STATUS_DETAILS[item.status].label}`,
  },
  docs: {
    label: 'Docs',
    getAppearance: (doc) => DOC_TYPE_DETAILS[doc.type],
    routeName: 'Doc',
    idParameterName: 'docId',
    getText: (doc) => doc,
    getCaption: (doc) => `Doc · ${DOC_TYPE_DETAILS[doc.type].label}`,
  },
  bugs: {
    label: 'Bugs',
    getAppearance: () => ({ icon: 'bug-outline', tone: 'warning' }),
    routeName: 'Bug',
    idParameterName: 'bugId',
    getText: (bug) => ({ title: bug.title, body: bug.steps }),
    getCaption: (bug) => `Bug · ${BUG_STATUS_DETAILS[bug.status].label}`,
  },
  changeRequests: {
    label: 'Change requests',
    getAppearance: () => ({ icon: CHANGE_REQUEST_ICON, tone: 'primary' }),
    routeName: 'ChangeRequest',
    idParameterName: 'changeRequestId',
    getText: (request) => ({ title: request.title, body: request.description }),
    getCaption: ({ status }) => `Change request · ${CHANGE_REQUEST_STATUS_DETAILS[status].label}`,
  },
};
