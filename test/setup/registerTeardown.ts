import { runTeardown } from '@/test/helpers/teardown';

afterEach(runTeardown);
