import fc from 'fast-check';

import { speakEnglish } from '@/redux/model/values/language';

// The seed is fixed, so that a failure can be repeated. Set PROPERTY_SEED to try other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });

speakEnglish();
