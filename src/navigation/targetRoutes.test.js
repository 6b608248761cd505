import { getRouteDefinition } from './routes/index.js';
import { getTargetRoute, isTargetRoute } from './targetRoutes.js';

describe('getTargetRoute', () => {
  test.each([
    'backlog',
    'backlogItem',
    'bug',
    'buildRun',
    'changeRequest',
    'checklist',
    'conversation',
    'designItem',
    'doc',
    'member',
    'members',
    'milestone',
    'pipeline',
    'project',
    'risk',
    'spend',
    'sprint',
    'unknownType',
  ])('a %s target supplies every parameter that its route’s path requires', (targetType) => {
    const { name, params } = getTargetRoute({ targetType, targetId: 'target', projectId: 'alpha' });
    const requiredNames = getRouteDefinition(name).path.match(/(?<=:)\w+(?=\/|$)/g) ?? [];

    expect(Object.keys(params)).toEqual(expect.arrayContaining(requiredNames));
  });

  test('the entry of a member who left opens the member list of its project', () => {
    expect(getTargetRoute({ targetType: 'members', targetId: 'zoe', projectId: 'alpha' })).toEqual({
      name: 'Members',
      params: { projectId: 'alpha' },
    });
  });

  test('a direct message has no project', () => {
    expect(
      getTargetRoute({ targetType: 'conversation', targetId: 'ana_zoe', projectId: null }),
    ).toEqual({
      name: 'Conversation',
      params: { conversationId: 'ana_zoe' },
    });
  });

  test('a reply opens its thread', () => {
    expect(
      getTargetRoute({
        targetType: 'conversation',
        targetId: 'general',
        projectId: 'alpha',
        threadMessageId: 'm1',
      }),
    ).toEqual({
      name: 'MessageThread',
      params: { projectId: 'alpha', conversationId: 'general', messageId: 'm1' },
    });
  });
});

describe('isTargetRoute', () => {
  const route = { name: 'Conversation', params: { conversationId: 'general' } };

  test.each([
    ['the open conversation', { targetId: 'general', projectId: 'alpha' }, true],
    ['another conversation', { targetId: 'design' }, false],
    ['a thread of the open conversation', { targetId: 'general', threadMessageId: 'm1' }, false],
  ])('%s', (description, target, expected) => {
    expect(isTargetRoute(route, { targetType: 'conversation', ...target })).toBe(expected);
  });
});
