// Invented shots as a scale would weigh them: pairs of seconds and grams, with Start at 0 s.

/** The grams in the cup at a time. `stages` are pairs of a duration and a flow, which start at the first drip. */
export function gramsAt(seconds, { dripS = 6, stages = [[20, 1.8]] } = {}) {
  let [grams, left] = [0, seconds - dripS];
  for (const [durationS, flow] of stages) {
    grams += Math.max(0, Math.min(left, durationS)) * flow;
    left -= durationS;
  }
  return grams;
}

/** `disturb(seconds, grams)` gives what the scale reads instead, or null for a reading that is lost. */
export function pour({ hertz = 10, fromS = -1, untilS = 40, disturb = (_, grams) => grams, ...shot } = {}) {
  return Array.from({ length: Math.round((untilS - fromS) * hertz) }, (_, at) => fromS + at / hertz).flatMap(
    (exact) => {
      const seconds = Math.round(exact * 1000) / 1000;
      const grams = disturb(seconds, gramsAt(seconds, shot));
      return grams === null ? [] : [[seconds, Math.round(grams * 10) / 10]];
    },
  );
}
