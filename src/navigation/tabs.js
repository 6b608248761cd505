export const TABS = [
  { name: 'DashboardTab', label: 'Dashboard', icon: 'grid', rootRouteName: 'Overview' },
  { name: 'WorkspaceTab', label: 'Workspace', icon: 'layers', rootRouteName: 'Workspace' },
  { name: 'MessagesTab', label: 'Messages', icon: 'chatbubbles', rootRouteName: 'Conversations' },
  { name: 'InboxTab', label: 'Inbox', icon: 'file-tray', rootRouteName: 'Inbox' },
  { name: 'AccountTab', label: 'Account', icon: 'person-circle', rootRouteName: 'Account' },
];
