import { ApiError, UserFacingError } from '@rumbu/contract';
import { authApi } from '@rumbu/contract/api/auth';
import { createApiClient, type ApiClient } from '@rumbu/contract/client';
import axios from 'axios';
import type { KeyValueStorage } from '@/offline/storage';
import { createSessionManager } from '@/session/session-manager';
import { SAMPLE_PASSWORD, SAMPLE_PIN } from '../../../dev/factories/users';
import { createSessionDevice } from '../../support/session-device';
import { readLatestCode } from '../../support/sign-in';
import type { SimulationContext } from './context';
import type { Network } from './network';

/** Applies before and after each request and each call to the phone's storage. */
const KILL_PROBABILITY = 0.006;

export type Phone = ReturnType<typeof createPhone>;

interface PhoneOptions<Features> {
  email: string;
  /** Builds, on each launch, the in-memory state that a kill discards. */
  openFeatures: (callApi: ApiClient, storage: KeyValueStorage) => Features | Promise<Features>;
}

/** A phone that runs the app's real session, and that can be killed at any input or output. */
export function createPhone<Features>(
  context: SimulationContext,
  network: Network,
  { email, openFeatures }: PhoneOptions<Features>,
) {
  const { stack, random, history, faultyParts, trace } = context;
  const { rewriteRequest = (request) => request, wrapStorage = (storage) => storage } = faultyParts;
  const http = axios.create({ baseURL: stack.apiUrl, proxy: false, maxRedirects: 0 });
  const device = createSessionDevice(stack);
  const deviceStorage = wrapStorage(device.storage);
  let runningApp: ReturnType<typeof createApp> | null = null;
  let reportKill = () => {};

  function killApp() {
    history.countFault('appKill');
    trace.push('app killed');
    runningApp = null;
    reportKill();
  }

  function createApp() {
    /** Never resolves once this launch is killed, so none of its error handlers run. */
    async function passKillPoint() {
      const isKillable = context.injectsFaults && runningApp === app;
      if (isKillable && random.drawBoolean(KILL_PROBABILITY)) killApp();
      if (runningApp !== app) await new Promise(() => {});
    }

    async function runKillably(work: () => Promise<unknown>) {
      await passKillPoint();
      return work().finally(passKillPoint);
    }

    function addKillPoints<Methods extends object>(methods: Methods) {
      const entries = Object.entries(methods).map(([name, method]) => [
        name,
        (...parameters) => runKillably(() => method(...parameters)),
      ]);
      return Object.fromEntries(entries) as Methods;
    }

    const callApi = createApiClient(http, (endpoint, request, send) =>
      session.authorizeRequest(endpoint, rewriteRequest(request), (authorized) =>
        runKillably(async () => {
          if (phone.isOffline) throw new ApiError('network');
          return network.sendRequest(endpoint, () => send(authorized));
        }),
      ),
    );
    const storage = addKillPoints(deviceStorage);
    const session = createSessionManager({
      callApi,
      storage,
      secrets: addKillPoints(device.secrets),
      biometrics: device.biometrics,
      deleteMemberData: async () => {},
    });
    const app = { callApi, storage, session, features: null as Features };
    return app;
  }

  async function signIn({ callApi, session }: ReturnType<typeof createApp>) {
    const credentials = { email, password: SAMPLE_PASSWORD };
    const { challengeToken } = await callApi(authApi.login, { body: credentials });
    const code = await readLatestCode(stack, email);
    const body = { challengeToken, code, deviceName: 'Tecno Spark 10' };
    session.startPinStep(await callApi(authApi.verifyCode, { body }));
    await session.confirmPin(SAMPLE_PIN);
  }

  async function openUnlockedApp() {
    const app = (runningApp ??= createApp());
    if (!app.features) {
      await app.session.restoreSession();
      app.features = await openFeatures(app.callApi, app.storage);
    }
    const { current, lockReason } = app.session.store.getValue();
    if (!current) await signIn(app);
    else if (lockReason) await app.session.unlockWithPin(SAMPLE_PIN);
    return app.features;
  }

  const phone = {
    isOffline: false,
    storage: deviceStorage,
    killApp,
    /** Opens the app and runs `action` until it ends, shows the user an error, or is killed. */
    async runAction(action: (features: Features) => Promise<unknown>) {
      const kill = new Promise<void>((resolve) => (reportKill = resolve));
      try {
        await Promise.race([openUnlockedApp().then(action), kill]);
      } catch (error) {
        if (!(error instanceof ApiError || error instanceof UserFacingError)) throw error;
        trace.push(`shown: ${error.message}`);
      }
      await network.waitUntilIdle();
    },
  };
  return phone;
}
