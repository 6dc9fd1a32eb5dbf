// Lays out a rendered tree with Yoga, the engine that React Native uses on phones. Letters have estimated widths.
import upperFirst from 'lodash/upperFirst';
import { Dimensions, StyleSheet } from 'react-native';
import {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

import { textWidth } from '@/components/theme/textWidth';
import { hostChildren, textOf } from './hostTree';

let Yoga, config;

export async function startYoga() {
  Yoga = await loadYoga();
  config = Yoga.Config.create();
  // As in YogaLayoutableShadowNode.cpp.
  config.setErrata(Errata.All);
}

/** `space-between` is `SpaceBetween`. */
const memberOf = (members, value) => members[value.split('-').map(upperFirst).join('').replace('Nowrap', 'NoWrap')];

const KEYWORDS = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  overflow: Overflow,
};
const LENGTHS = /^(flex(Grow|Shrink|Basis)?|width|height|(min|max)(Width|Height)|aspectRatio)$/;
const EDGES = /^(margin|padding|border)(Left|Right|Top|Bottom|Start|End|Horizontal|Vertical)?(?:Width)?$/;
const GAPS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };

function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined || value === null) continue;
    const [, box, edge = 'All'] = EDGES.exec(name) ?? [];
    if (box) node[`set${upperFirst(box)}`](Edge[edge], value);
    else if (name in KEYWORDS) node[`set${upperFirst(name)}`](memberOf(KEYWORDS[name], value));
    else if (LENGTHS.test(name)) node[`set${upperFirst(name)}`](value);
    else if (name in GAPS) node.setGap(GAPS[name], value);
    else if (name === 'position') node.setPositionType(memberOf(PositionType, value));
    else if (/^(left|right|top|bottom)$/.test(name)) node.setPosition(memberOf(Edge, name), value);
  }
}

const styleOf = (host) => StyleSheet.flatten(host.props.style) ?? {};

/** The type as the phone draws it, after its own scaling (RCTAttributedTextUtils.mm). */
export function drawnType(host) {
  const { allowFontScaling = true, maxFontSizeMultiplier } = host.props;
  const { fontSize = 14, lineHeight = 1.2 * fontSize, letterSpacing } = styleOf(host);
  const scale = allowFontScaling ? Math.min(Dimensions.get('window').fontScale, maxFontSizeMultiplier || Infinity) : 1;
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, letterSpacing };
}

/** Breaks lines between words, and within a word that is wider than the room. */
function measureText(text, type, room) {
  let [lines, widest] = [0, 0];
  for (const paragraph of text.split('\n')) {
    let used = 0;
    for (const word of paragraph.split(/(?= )/)) {
      const width = textWidth(word, type);
      if (used > 0 && used + width > room + 1) [lines, used] = [lines + 1, 0];
      used += width;
      widest = Math.max(widest, used);
      if (used > room + 1) [lines, used] = [lines + Math.floor(used / room), used % room];
    }
    lines += 1;
  }
  return { width: Math.min(widest, room), height: lines * type.lineHeight };
}

/** What ScrollView.js adds to its own style, and Jest's mock leaves out. */
const SCROLL_VIEW = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };
const SWITCH = { width: 51, height: 31 };

function build(host, inheritedStyle) {
  const node = Yoga.Node.create(config);
  const style = {
    ...{ RCTScrollView: SCROLL_VIEW, RCTSwitch: SWITCH }[host.type],
    ...inheritedStyle,
    ...styleOf(host),
  };
  applyStyle(node, style);
  if (host.type === 'RCTText' || host.type === 'TextInput') {
    const text = host.type === 'TextInput' ? (host.props.value ?? '') : textOf(host);
    const cased = style.textTransform === 'uppercase' ? text.toUpperCase() : text;
    node.setMeasureFunc((room) =>
      measureText(cased, drawnType(host), Number.isNaN(room) ? Infinity : Math.max(room, 1)),
    );
    return { host, node, children: [] };
  }
  const children = hostChildren(host)
    .filter(({ type }) => type !== 'Modal')
    .map((child) => build(child, StyleSheet.flatten(host.props.contentContainerStyle)));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { host, node, children };
}

function* framesOf({ host, node, children }, origin) {
  const { left, top, width, height } = node.getComputedLayout();
  const padding = node.getComputedPadding(Edge.Left) + node.getComputedPadding(Edge.Right);
  const place = { left: origin.left + left, top: origin.top + top };
  yield [
    host,
    { ...place, width, height, right: place.left + width, bottom: place.top + height, innerWidth: width - padding },
  ];
  for (const child of children) yield* framesOf(child, place);
}

/** The frame of each native view in a screen or a Modal that fills the window. A Modal within it is left out. */
export function layOutWithYoga(root) {
  const { width, height, scale } = Dimensions.get('window');
  config.setPointScaleFactor(scale);
  const tree = build(root);
  tree.node.calculateLayout(width, height);
  const frames = new Map(framesOf(tree, { left: 0, top: 0 }));
  tree.node.freeRecursive();
  return frames;
}
