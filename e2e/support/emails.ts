import type { ApiClient } from './ApiClient';
import type { ApiServer } from './ApiServer';

async function readLatestEmail(server: ApiServer, address: string): Promise<string> {
  const email = (await server.readEmails(address)).at(-1);
  if (email === undefined) throw new Error(`no email was sent to ${address}`);
  return email;
}

export async function readEmailedCode(server: ApiServer, address: string): Promise<string> {
  return /^\d{6}$/m.exec(await readLatestEmail(server, address))![0];
}

export async function readEmailedLink(server: ApiServer, address: string): Promise<string> {
  return /^http\S+$/m.exec(await readLatestEmail(server, address))![0];
}

/** Confirms a new account's address, so that a magic link does not start a security review. */
export async function verifyEmail(server: ApiServer, caregiver: ApiClient): Promise<void> {
  await caregiver.sendRequest('POST', '/account/verify-email', {
    code: await readEmailedCode(server, caregiver.email),
  });
}
