import {configure} from '@testing-library/react-native';

// Modules load on first use, so a first render can take long on a busy machine.
configure({asyncUtilTimeout: 30_000});
