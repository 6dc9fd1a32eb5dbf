// What people call ways of brewing, without case and accents.
import { orWords } from './orWords';

export const OTHER_METHOD = orWords(
  /\b(v ?60|aero ?press|chemex|kalita|origami|orea|clever|melitta|pulsar|switch|stagg|dripper|drip|pour ?over|french ?press|plunger|cafetiere|mokk?a ?pot|moka|bialetti|stovetop|herdkanne|cold ?brew|s[iy]phon|turkish|cezve|ibrik|phin|immersion|batch|moccamaster|cupping|(hand|snel)?filter(kaffee|koffie)?|filtre|filtro|filtrado|coado|prensa|piston francais|stempelkanne|handaufguss|espressokocher|goteo|sifon|sifao|coador|cafetei?ra italiana|napoletana|pressa francese|percolator|przelew\w*|kawiarka|tygielek)\b/,
  `ドリップ ドリッパー フレンチプレス エアロプレス サイフォン 水出し コールドブリュー マキネッタ モカポット ケメックス カリタ
  手冲 滴滤 挂耳 法压 爱乐压 虹吸 冷萃 冰滴 摩卡壶 聪明杯 杯测`,
);

export const ESPRESSO_METHOD = orWords(
  /e[sx]presso|\b(ristretto|lungo|doppio|allonge|turbo|shot|lever|portafilter|siebtrager|americano|long black|latte|cappuccino|cortado|flat white|macchiato|expreso|kolba)\b/,
  'エスプレッソ リストレット ルンゴ カフェラテ カプチーノ アメリカーノ 浓缩 意式 拿铁 卡布奇诺 澳白',
);
