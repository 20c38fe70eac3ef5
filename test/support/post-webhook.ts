import {serveFunctions} from './serve-functions';

/** Posts the JSON text `body` to the real `partnerWebhook` over loopback, and returns the HTTP status. */
export async function postWebhook(
  {dependencies},
  {body, headers = {}, query = {}},
) {
  const {functionsUrl, close} = await serveFunctions(dependencies);
  try {
    const {status} = await fetch(
      `${functionsUrl}/partnerWebhook?${new URLSearchParams(query)}`,
      {
        method: 'POST',
        headers: {...headers, 'content-type': 'application/json'},
        body,
      },
    );
    return status;
  } finally {
    close();
  }
}
