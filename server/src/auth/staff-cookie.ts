import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

const STAFF_COOKIE_NAME = 'rumbu_staff_session';

function getCookieOptions(settings: Settings): CookieSerializeOptions {
  const secure = settings.PUBLIC_URL.startsWith('https:');
  return { httpOnly: true, sameSite: 'strict', path: '/', secure };
}

export function setStaffCookie(reply: FastifyReply, settings: Settings, token: string): void {
  reply.setCookie(STAFF_COOKIE_NAME, token, getCookieOptions(settings));
}

export function clearStaffCookie(reply: FastifyReply, settings: Settings): void {
  reply.clearCookie(STAFF_COOKIE_NAME, getCookieOptions(settings));
}

export function readStaffCookie(request: FastifyRequest): string | undefined {
  // SameSite=Strict still lets a page on a sibling subdomain send the cookie.
  const fetchSite = request.headers['sec-fetch-site'];
  const isCrossOrigin = fetchSite === 'same-site' || fetchSite === 'cross-site';
  return isCrossOrigin ? undefined : request.cookies[STAFF_COOKIE_NAME];
}
