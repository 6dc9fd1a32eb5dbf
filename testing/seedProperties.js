import fc from 'fast-check';

// A failure must repeat. Set PROPERTY_SEED to try other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
