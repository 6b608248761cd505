import { isHiddenFromAccessibility } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const TYPES_WITH_IMPLICIT_ROLE = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];
const FONT_SCALE = 2;

function listExposedElements(root, isMatch) {
  const cache = new WeakMap();
  return root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      isMatch(element) &&
      !isHiddenFromAccessibility(element, { cache }),
  );
}

function getAccessibleName(element) {
  if (typeof element === 'string') return element;
  if (element.props['aria-hidden']) return '';
  return (
    element.props['aria-label'] ??
    element.props.accessibilityLabel ??
    element.children.map(getAccessibleName).join('')
  );
}

function getRole({ type, props }) {
  return (
    props.role ??
    props.accessibilityRole ??
    (TYPES_WITH_IMPLICIT_ROLE.includes(type) ? type : undefined)
  );
}

function isControl({ type, props }) {
  const isPressable = Boolean(props.onClick ?? props.onPress) && props.accessible !== false;
  return isPressable || TYPES_WITH_IMPLICIT_ROLE.includes(type);
}

export function listUnlabelledControls(root) {
  return listExposedElements(root, isControl)
    .map((control) => ({ role: getRole(control), name: getAccessibleName(control).trim() }))
    .filter(({ role, name }) => !role || !name);
}

function getSmallestFixedHeight(element) {
  if (!element) return Infinity;
  const height =
    typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.height;
  return Math.min(height > 0 ? height : Infinity, getSmallestFixedHeight(element.parent));
}

/** Returns each text whose line at 200% is taller than a fixed-height view around it. */
export function listClippedTexts(root) {
  return listExposedElements(
    root,
    ({ type, props }) => type === 'Text' && props.allowFontScaling !== false,
  )
    .filter((text) => {
      const { lineHeight = 0 } = StyleSheet.flatten(text.props.style) ?? {};
      return (
        lineHeight * Math.min(FONT_SCALE, text.props.maxFontSizeMultiplier ?? FONT_SCALE) >
        getSmallestFixedHeight(text)
      );
    })
    .map(getAccessibleName);
}
