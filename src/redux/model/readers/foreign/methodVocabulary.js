// What people call ways of brewing, without case and accents.

export const OTHER_METHOD =
  /\b(v ?60|aero ?press|chemex|kalita|origami|orea|clever|melitta|pulsar|switch|stagg|dripper|drip|pour ?over|french ?press|plunger|cafetiere|mokk?a ?pot|moka|bialetti|stovetop|herdkanne|cold ?brew|s[iy]phon|turkish|cezve|ibrik|phin|immersion|batch|moccamaster|cupping|(hand)?filter(kaffee)?|filtre|filtro|filtrado|coado|prensa|piston francais|stempelkanne)\b/;

export const ESPRESSO_METHOD =
  /e[sx]presso|\b(ristretto|lungo|doppio|allonge|turbo|shot|lever|portafilter|siebtrager|americano|long black|latte|cappuccino|cortado|flat white|macchiato)\b/;
