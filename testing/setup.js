import fc from 'fast-check';

import { speakEnglish } from '@/redux/model/values/language';

// A failure must repeat. Set PROPERTY_SEED to try other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });

speakEnglish();
