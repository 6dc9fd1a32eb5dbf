// Checks of the frames that Yoga gives the screen or the Modal in front. Each returns a sentence for each fault.
import { act, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { textWidth } from '@/components/theme/textWidth';
import { hostAncestors } from './hostTree';
import { controlsIn, spokenName } from './nativeAccess';
import { drawnType, layOutWithYoga } from './yogaLayout';

const DEVICES = {
  'small phone': { width: 320, height: 568, scale: 2, insets: { top: 20 } },
  phone: { width: 390, height: 844, scale: 3, insets: { top: 47, bottom: 34 } },
  'phone on its side': { width: 844, height: 390, scale: 3, insets: { left: 47, right: 47, bottom: 21 } },
  'Android on its side': { width: 640, height: 360, scale: 2, insets: { top: 24, right: 48 } },
  iPad: { width: 820, height: 1180, scale: 2, insets: { top: 24, bottom: 20 } },
  'iPad on its side': { width: 1180, height: 820, scale: 2, insets: { top: 24, bottom: 20 } },
};
const LARGEST_TEXT = Platform.OS === 'ios' ? 3.571 : 2;

/** Changes the device and its text size under the running app. */
export function holdDevice(name, fontScale = 1) {
  const { insets, ...size } = DEVICES[name];
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: 0, left: 0, ...insets });
  act(() => Dimensions.set({ window: { ...size, fontScale }, screen: { ...size, fontScale } }));
}

const hosts = (matches, root = screen.UNSAFE_root) =>
  root.findAll((each) => typeof each.type === 'string' && matches(each));
export const topScreen = () => hosts(({ props }) => props.role === 'main').at(-1);
export const topModal = () => hosts(({ type }) => type === 'Modal').at(-1);

export const headingOf = (root) => hosts(({ props }) => props.role === 'heading', root)[0];

/** Runs `findFaults` on each device, at the usual and the largest text size. */
export function faultsOnEachDevice(findFaults) {
  const faults = Object.keys(DEVICES).flatMap((name) =>
    [1, LARGEST_TEXT].flatMap((fontScale) => {
      holdDevice(name, fontScale);
      return findFaults().map((fault) => `${name}, text × ${fontScale}: ${fault}`);
    }),
  );
  holdDevice('phone');
  return faults;
}

function controlFaults(root, frames) {
  const { left, right } = useSafeAreaInsets.getMockImplementation()();
  const { width } = Dimensions.get('window');
  return controlsIn(root)
    .filter((control) => frames.has(control) && !control.props.testID?.endsWith('backdrop'))
    .flatMap((control) => {
      const frame = frames.get(control);
      return [
        (frame.left < left - 1 || frame.right > width - right + 1) && 'is outside the safe area',
        control.props.onClick && frame.height < 44 && 'is too low for a thumb',
        ...(control.type === 'TextInput' && !control.props.multiline ? fieldFaults(control, frame) : []),
      ]
        .filter(Boolean)
        .map((fault) => `"${spokenName(control)}" ${fault}`);
    });
}

const fieldFaults = (field, { innerWidth, height }) => [
  drawnType(field).lineHeight > height && 'is lower than its text',
  field.props.selectTextOnFocus &&
    textWidth(field.props.value, drawnType(field)) > innerWidth &&
    'is narrower than its figure',
];

export function screenFaults() {
  const [root, frames] = [topScreen(), layOutWithYoga(screen.root)];
  const scroller = hosts((each) => each.type === 'RCTScrollView' && frames.has(each), root).at(-1);
  const { height } = frames.get(scroller);
  return [...controlFaults(root, frames), ...(height < 100 ? [`only ${height} dp are left to scroll in`] : [])];
}

/** The painted surface is centred in the window, and its controls are centred on it. */
export function overlayFaults() {
  const modal = topModal();
  const frames = layOutWithYoga(modal);
  const window = Dimensions.get('window');
  const isPainted = ({ props }) => /^#/.test(StyleSheet.flatten(props.style)?.backgroundColor);
  const surfaces = hostAncestors(headingOf(modal))
    .filter((each) => frames.has(each) && isPainted(each))
    .map((each) => frames.get(each));
  expect(surfaces).not.toEqual([]);
  return [
    ...surfaces.flatMap(({ left, right, top, bottom, width }) => [
      Math.abs(left - (window.width - right)) > 1 && `a surface lies from ${left} to ${right}`,
      width > 640 && `a surface is ${width} wide`,
      (top < 0 || bottom > window.height + 1) && `a surface reaches from ${top} down to ${bottom}`,
    ]),
    ...controlFaults(modal, frames),
  ].filter(Boolean);
}
