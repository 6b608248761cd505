import { render } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import AppText from '../../src/components/common/AppText.js';
import { listClippedTexts, listUnlabelledControls } from '../support/accessibility.js';

test('reports a control without a role', () => {
  const { root } = render(<Pressable aria-label="Save" onPress={() => {}} />);

  expect(listUnlabelledControls(root)).toEqual([{ name: 'Save' }]);
});

test('reports a control without a name', () => {
  const { root } = render(<Pressable role="button" onPress={() => {}} />);

  expect(listUnlabelledControls(root)).toEqual([{ role: 'button', name: '' }]);
});

test('reports text that a fixed height would clip', () => {
  const { root } = render(
    <View style={{ height: 24 }}>
      <AppText>Budget</AppText>
    </View>,
  );

  expect(listClippedTexts(root)).toEqual(['Budget']);
});
