import { NavigationContext } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { ProjectContext } from '../../hooks/useCurrentProject.js';
import SetupCard from './SetupCard.js';

function renderCard({ role, itemCount = 0 }) {
  const navigation = { navigate: jest.fn() };
  render(
    <NavigationContext value={navigation}>
      <ProjectContext value={{ role }}>
        <SetupCard summary={{ recordCounts: { backlogItems: itemCount } }} />
      </ProjectContext>
    </NavigationContext>,
  );
  return navigation;
}

test.each([
  ['manager', 2],
  ['engineer', 1],
  ['stakeholder', 0],
])('the role %s gets %i steps', (role, expectedCount) => {
  renderCard({ role });

  expect(screen.queryAllByRole('button')).toHaveLength(expectedCount);
});

test('a project with a backlog item gets no steps', () => {
  renderCard({ role: 'manager', itemCount: 1 });

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('"Invite your team" opens the invite form', async () => {
  const { navigate } = renderCard({ role: 'manager' });

  await userEvent.press(screen.getByRole('button', { name: 'Invite your team' }));

  expect(navigate).toHaveBeenCalledWith('Invite');
});
