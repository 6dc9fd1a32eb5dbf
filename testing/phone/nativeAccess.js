// What VoiceOver and TalkBack get. Testing Library also takes `aria-label` for a name, which no native view reads.
// The test has to use React Native's own View and Text, since their mocks leave ARIA props untranslated.
import { Platform } from 'react-native';

import { hostAncestors, hostChildren, textOf } from './hostTree';

const isHidden = ({ props }) =>
  Platform.OS === 'ios' ? props.accessibilityElementsHidden : props.importantForAccessibility === 'no-hide-descendants';

const isControl = ({ type, props }) =>
  type === 'TextInput' || /Switch$/.test(type) || (props.accessible && props.onClick);

/** Icons are letters from Unicode's private planes. */
const withoutIcons = (text) => text.replace(/\p{Co}/gu, '');

export function spokenName(host) {
  // TextInput stays mocked, so this does what TextInput.js does.
  const label = (host.type === 'TextInput' && host.props['aria-label']) || host.props.accessibilityLabel;
  if (label) return label;
  if (host.type === 'RCTText') return withoutIcons(textOf(host));
  return hostChildren(host)
    .filter((child) => !isHidden(child))
    .map(spokenName)
    .join(' ')
    .trim();
}

/** The buttons, fields and switches that a screen reader reaches. */
export const controlsIn = (root) =>
  root.findAll(
    (each) => typeof each.type === 'string' && isControl(each) && ![each, ...hostAncestors(each)].some(isHidden),
  );

const describe = (host) => `${host.type} "${spokenName(host) || textOf(host.parent.parent)}"`;

/** A sentence for each fault. */
export function accessFaults(root) {
  const controls = controlsIn(root);
  const hasOnlyAriaName = ({ type, props }) =>
    typeof type === 'string' &&
    type !== 'TextInput' &&
    type !== 'Modal' &&
    props['aria-label'] &&
    !props.accessibilityLabel;
  const takesFirstTap = ({ type, props }) => type === 'RCTScrollView' && !props.keyboardShouldPersistTaps;
  return [
    ...controls.filter((each) => !spokenName(each)).map((each) => `${describe(each)} has no name`),
    ...root.findAll(hasOnlyAriaName).map(({ props }) => `"${props['aria-label']}" does not reach its native view`),
    // While a field has the focus. Android 10 cannot tell whether a keyboard is open, and so does it without one too.
    ...controls
      .filter((each) => hostAncestors(each).some(takesFirstTap))
      .map((each) => `A ScrollView takes the first tap on ${describe(each)}`),
  ];
}
