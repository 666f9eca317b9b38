import { describeFuzzing } from './describe-fuzzing';

describeFuzzing({ seed: 1, requestsPerRoute: 3 });
