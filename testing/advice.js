/** Words that judge a shot or advise on one. The app's own text has none of them. */
const ADVICE =
  /\b(better|wors[et]|improv\w*|should\w*|recommend\w*|suggest\w*|ideal\w*|optim(al|um|i[sz])\w*|perfect\w*|too (fine|coarse|fast|slow)|(under|over)[- ]?extract\w*)\b/gi;

const findAdvice = (text) => text.match(ADVICE) ?? [];

module.exports = { findAdvice };
