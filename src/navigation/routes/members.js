export const MEMBER_ROUTES = [
  {
    name: 'Members',
    path: 'members',
    detailPlaceholder: {
      icon: 'people-outline',
      title: 'Select a member',
      message: 'Their profile, local time and role show here.',
    },
    getComponent: () => require('../../screens/members/MembersScreen.js').default,
  },
  {
    name: 'Invite',
    path: 'invite',
    isDetail: true,
    getComponent: () => require('../../screens/members/InviteScreen.js').default,
  },
  {
    name: 'MemberProfile',
    path: 'members/:userId',
    isDetail: true,
    isOutsideProject: true,
    getComponent: () => require('../../screens/members/MemberProfileScreen.js').default,
  },
];
