// Routes that only the server's dev entry has.

async function fetchJson(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response.json();
}

/** @returns {Promise<{ email: string, label: string, description: string }[]>} */
export function listTestLogins(serverUrl) {
  return fetchJson(`${serverUrl}/dev/test-logins`);
}

/** @returns {Promise<{ subject: string, text: string }[]>} The mail sent to `email`, newest first. */
export function listMail(serverUrl, email) {
  return fetchJson(`${serverUrl}/dev/mail?to=${encodeURIComponent(email)}`);
}

/** The code in the newest sign-in mail to `email`. */
export async function readSignInCode(serverUrl, email) {
  const mails = await listMail(serverUrl, email);
  const code = mails.map((mail) => /\b\d{6}\b/.exec(mail.text)?.[0]).find(Boolean);
  if (!code) throw new Error(`The inbox has no sign-in code for ${email}`);
  return code;
}
