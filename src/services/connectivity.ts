import { createStore } from '@/utils/store';

/**
 * Whether the API seems reachable, from the phone's network state and the last request.
 * It is a hint for banners and automatic retries; it never blocks a request.
 */
export const onlineStore = createStore(true);
