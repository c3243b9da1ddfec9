import {configure} from '@testing-library/react-native';
import fc from 'fast-check';
import {clearTimers} from 'mobx-react-lite';

// Modules load on first use, so a first render can take long on a busy machine.
configure({asyncUtilTimeout: 30_000});

// Property tests draw the same examples in each run. `FAST_CHECK_SEED` selects others.
fc.configureGlobal({seed: Number(process.env.FAST_CHECK_SEED ?? 1)});

// A render that never commits starts a 10-second cleanup timer, which keeps Jest's worker alive.
afterEach(clearTimers);
