import { Webhook } from 'standardwebhooks';

const REQUEST_TIMEOUT_MS = 10_000;

/** Posts `payload` with Standard Webhooks signature headers. Throws unless the status is 2xx. */
export async function postSignedJson(
  url: string,
  secret: string,
  messageId: string,
  payload: object,
): Promise<Response> {
  const body = JSON.stringify(payload);
  const now = new Date();
  const response = await fetch(url, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(messageId, now, body),
    },
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`POST to ${new URL(url).host} returned status ${response.status}`);
  return response;
}
