import { render, screen } from '@testing-library/react-native';
import { ServicesContext } from '../../hooks/useServices.js';
import ProfileHero from './ProfileHero.js';

const SERVICES = {
  clock: { getCurrentTime: () => new Date('2027-01-11T05:30:00Z') },
  locale: 'en-US',
  timezone: 'UTC',
};

function renderProfile(fields) {
  render(
    <ServicesContext value={SERVICES}>
      <ProfileHero person={{ displayName: 'Kai Tanaka', timezone: 'Asia/Tokyo', ...fields }} />
    </ServicesContext>,
  );
}

test('shows the person’s local time', () => {
  renderProfile();

  expect(screen.getByText('2:30 PM in Tokyo')).toBeOnTheScreen();
});

test('shows no time for an unknown time zone', () => {
  renderProfile({ timezone: 'Mars/Olympus' });

  expect(screen.queryByText(/Olympus/)).not.toBeOnTheScreen();
});

test.each([
  ['Focus on', { focusOn: true }],
  ['Quiet hours', { quietStart: '14:00', quietEnd: '15:00' }],
])('shows "%s" for %j', (expectedLabel, fields) => {
  renderProfile(fields);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
