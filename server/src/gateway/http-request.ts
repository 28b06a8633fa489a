import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';

/**
 * Sends one request over a kept-alive connection and follows no redirect. It uses `node:http`
 * because `fetch` costs more CPU per request.
 */
export async function sendHttpRequest(
  url: string,
  options: RequestOptions,
  body?: string,
): Promise<{ status: number; text: string }> {
  const client = new URL(url).protocol === 'https:' ? https : http;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    client.request(url, options, resolve).on('error', reject).end(body);
  });
  return { status: Number(response.statusCode), text: await readText(response) };
}
