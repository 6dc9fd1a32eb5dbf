let latest = {};

/**
 * Navigates once a screen's data is read, unless a later tap has asked for another place meanwhile.
 * @param {Promise<unknown> | null} reading
 * @param {() => void} go
 */
export async function goOnceRead(reading, go) {
  const turn = (latest = {});
  if (reading) await reading;
  if (turn === latest) go();
}
