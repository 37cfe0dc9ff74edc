// A function reads the global options when it is defined, so this import comes first.
import './initialize';

export { deleteAccount } from './deleteAccount';
export { verifyPurchase } from './purchases/verifyPurchase';
export { handleOAuthRedirect } from './signIn/handleOAuthRedirect';
export { exchangeCode, refreshAccessToken, revokeToken } from './signIn/tokenFunctions';
