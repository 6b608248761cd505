import { render, screen } from '@testing-library/react-native';
import LogLine from './LogLine.js';

test('the first line after an omitted range shows the omitted line count', () => {
  render(
    <LogLine line={{ lineNumber: 5001, text: 'ok', omittedLineCount: 3000 }} digitCount={4} />,
  );

  expect(screen.getByText('3,000 lines left out: logs are kept up to 20 MB')).toBeOnTheScreen();
});
