export const MEMBER_ROUTES = [
  {
    name: 'Members',
    path: 'members',
    detailPlaceholder: {
      icon: 'people-outline',
      title: 'No member selected',
      message: 'Choose a member to see their profile.',
    },
    getComponent: () => require('../../screens/members/MembersScreen.js').default,
  },
  {
    name: 'Invite',
    path: 'invite',
    isDetail: true,
    listRoute: { name: 'Members' },
    getComponent: () => require('../../screens/members/InviteScreen.js').default,
  },
  {
    name: 'MemberProfile',
    path: 'members/:userId',
    isDetail: true,
    listRoute: { name: 'Members' },
    isOutsideProject: true,
    getComponent: () => require('../../screens/members/MemberProfileScreen.js').default,
  },
];
