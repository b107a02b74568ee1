import { getOrigin, PROJECT_ID } from '@/dev/backend/address';
import { createSeedContext } from '@/dev/seed/seedContext';
import { FUNCTIONS_REGION } from '@/domain/callable';

import { backendAddress } from './backend';

/** The first argument of a handler that a test calls in its own process. */
export const serverContext = createSeedContext(backendAddress);

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  return JSON.parse(await response.text());
}

/** Returns `account` with an ID token that keeps the claims that it has now. */
export async function attachIdToken(account) {
  const url = `${getOrigin(backendAddress, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
  const { idToken, error } = await postJson(url, {
    email: account.email,
    password: account.password,
  });
  if (error) throw new Error(`Sign-in of ${account.email} failed: ${error.message}`);
  return { ...account, idToken };
}

/** Calls a callable in the Functions emulator as `account`, or as a guest when it is `null`. */
export async function callAs(account, contract, input = {}) {
  const idToken = account && (account.idToken ?? (await attachIdToken(account)).idToken);
  const url = `${getOrigin(backendAddress, 'functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${contract.name}`;
  const { result, error } = await postJson(
    url,
    { data: input },
    idToken ? { Authorization: `Bearer ${idToken}` } : {},
  );
  if (error) {
    const code = `functions/${error.status.toLowerCase().replaceAll('_', '-')}`;
    throw Object.assign(new Error(error.message), { code, details: error.details });
  }
  return contract.output.parse(JSON.parse(result).output);
}
