import fastifyFormbody from '@fastify/formbody';
import { fastify, type FastifyInstance } from 'fastify';
import { LOOPBACK } from './listen';
import type { NetworkFaults } from './network-faults';
import type { Stack } from './stack';

const FAULT_LABELS: Record<keyof NetworkFaults, string> = {
  isAirplaneMode: 'Airplane mode',
  dropsNextRequest: 'Drop the next money request',
  dropsNextReply: 'Drop the reply to the next money request',
  cutsUploadsHalfway: 'Cut uploads halfway',
};

const FAULT_SWITCHES = Object.entries(FAULT_LABELS)
  .map(([name, label]) => `<label><input type="checkbox" name="${name}"> ${label}</label>`)
  .join('');

const PAGE = `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Rumbu dev page</title>
<style>
  body { font: 15px/1.5 system-ui; max-width: 720px; margin: 32px auto; padding: 0 16px; background: #f8fafc; color: #0f172a }
  form, article { background: white; border-radius: 16px; padding: 16px; margin: 12px 0; box-shadow: 0 2px 6px #0001 }
  label { display: block; padding: 4px 0 } h3 { margin: 0 } small { color: #475569 } p { white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>Rumbu dev page</h1>
<h2>Network faults</h2><form>${FAULT_SWITCHES}</form>
<h2>Inbox</h2><main></main>
<template><article><h3></h3><small></small><p></p></article></template>
<script>
  const form = document.querySelector('form');
  const inbox = document.querySelector('main');
  form.onchange = () => fetch('/faults', { method: 'POST', body: new URLSearchParams(new FormData(form)) });
  async function refreshPage() {
    const { faults, messages } = await (await fetch('/state')).json();
    for (const name in faults) form[name].checked = faults[name];
    for (const message of messages.slice(inbox.children.length)) {
      const article = document.querySelector('template').content.cloneNode(true);
      article.querySelector('h3').textContent = message.subject;
      article.querySelector('small').textContent = message.to + ' at ' + new Date(message.receivedAt).toLocaleTimeString();
      article.querySelector('p').textContent = message.text;
      inbox.prepend(article);
    }
  }
  refreshPage();
  setInterval(refreshPage, 1000);
</script></html>`;

/** Serves the mail inbox and the network fault switches. */
export async function startConsolePage(stack: Stack, port: number): Promise<FastifyInstance> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyFormbody);
  server.get('/', (_request, reply) => reply.type('text/html').send(PAGE));
  server.get('/state', () => ({ faults: stack.network, messages: stack.mail.messages }));
  server.post<{ Body: Record<string, string> | undefined }>('/faults', ({ body = {} }) => {
    for (const name of Object.keys(FAULT_LABELS) as (keyof NetworkFaults)[]) {
      stack.network[name] = name in body;
    }
    return stack.network;
  });
  await server.listen({ host: LOOPBACK, port });
  return server;
}
