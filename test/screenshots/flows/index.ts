import type { Flow } from '../flow';
import { ACCOUNT_FLOWS } from './accounts';
import { BROWSING_FLOWS } from './browsing';
import { EDITING_FLOWS } from './editing';
import { EXTREME_FLOWS } from './extreme';
import { LOAD_STATE_FLOWS } from './loadStates';
import { SETTINGS_FLOWS } from './settings';
import { SIGN_IN_FLOWS } from './signIn';

export const FLOWS: Flow[] = [
  ...BROWSING_FLOWS,
  ...EXTREME_FLOWS,
  ...EDITING_FLOWS,
  ...LOAD_STATE_FLOWS,
  ...SETTINGS_FLOWS,
  ...ACCOUNT_FLOWS,
  ...SIGN_IN_FLOWS,
];
