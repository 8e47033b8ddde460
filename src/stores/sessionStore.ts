import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteCloudAccount, requestCode, revokeToken, verifyCode } from '@/api/accountCalls';
import { type ApiError, hasApiErrorCode } from '@/api/apiError';
import type { ApiClient } from '@/api/client';
import type { Language } from '@/domain/records';
import type { TokenStorage } from '@/services/tokenStorage';
import type { DeviceStorage } from '@/storage/deviceStorage';
import type { DocumentDefinition, Documents } from '@/storage/documents';
import type { RecordRepository } from '@/storage/recordRepository';
import { createSerialQueue } from '@/storage/serialQueue';
import {
  type BindingChoice,
  type BindingConflict,
  bindRecords,
  type Credentials,
  planBinding,
  unbindRecords,
} from '@/sync/binding';

const sessionSchema = z.object({
  status: z.enum([
    'signedOut',
    'signedIn',
    // The server refused the token. The records stay bound to the account.
    'expired',
    // Deletion was requested, and the server has not confirmed it yet.
    'deleting',
    // The phone's data and the token are being removed.
    'erasing',
    // Another device deleted the account. The owner has yet to erase or keep this copy.
    'accountDeleted',
  ]),
  accountId: z.string().nullable(),
  email: z.string().nullable(),
});

type Session = z.infer<typeof sessionSchema>;

const SIGNED_OUT: Session = { status: 'signedOut', accountId: null, email: null };

// Kept on erase, because it records that an erase must be finished after a kill.
const SESSION_DOCUMENT: DocumentDefinition<Session> = {
  key: 'session',
  schema: sessionSchema,
  defaultValue: SIGNED_OUT,
  isKeptOnErase: true,
};

export interface SessionState extends Omit<Session, 'status'> {
  /** 'failed' means that the stored session could not be read. */
  status: Session['status'] | 'loading' | 'failed';
  token: string | null;
  /** True after an attempt to finish 'deleting' or 'erasing' failed, until the next attempt. */
  isInterrupted: boolean;
  /** Reads the stored session, and finishes an interrupted deletion or erase. Never rejects. */
  resume(): Promise<void>;
  requestCode(email: string, language: Language): Promise<void>;
  /** Resolves to null once signed in, or to a conflict for `resolveConflict` or `cancelSignIn`. */
  signIn(email: string, code: string): Promise<BindingConflict | null>;
  resolveConflict(conflict: BindingConflict, choice: BindingChoice): Promise<void>;
  cancelSignIn(): void;
  signOut(phoneCopy: 'keep' | 'erase'): Promise<void>;
  /** Stores the request to delete the account. `resume` carries it out, now or after a restart. */
  requestDeletion(): Promise<void>;
  /** Erases the phone's data, also when it cannot be read. A signed-in phone downloads the cloud copy again. */
  eraseLocalData(): Promise<void>;
  /** Ends a session that cannot sync any more, and keeps all data. */
  expire(error?: ApiError): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

interface Dependencies {
  api: ApiClient;
  deviceStorage: DeviceStorage;
  documents: Documents;
  repository: RecordRepository;
  tokenStorage: TokenStorage;
}

export function createSessionStore(dependencies: Dependencies): SessionStore {
  const { api, deviceStorage, documents, repository, tokenStorage } = dependencies;
  const queue = createSerialQueue();
  // A code works once, so a sign-in that fails or waits after verification continues with these.
  let verifiedCredentials: Credentials | null = null;

  return createStore<SessionState>((set, get) => {
    function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
      return queue(async () => {
        set({ isInterrupted: false });
        try {
          return await task();
        } finally {
          set({ isInterrupted: ['deleting', 'erasing'].includes(get().status) });
        }
      });
    }

    async function storeSession(changes: Partial<Session>, token = get().token): Promise<void> {
      const session = await documents.update(SESSION_DOCUMENT, (current) => ({ ...current, ...changes }));
      set({ ...session, token });
    }

    async function loadSession(): Promise<void> {
      const session = await documents.read(SESSION_DOCUMENT);
      const needsToken = session.status === 'signedIn' || session.status === 'deleting';
      // The iOS keychain outlives the app, so a token without a session is from an earlier install.
      if (!needsToken) await tokenStorage.deleteToken();
      const token = needsToken ? await tokenStorage.getToken() : null;
      set({ ...session, token, status: needsToken && token === null ? 'expired' : session.status });
    }

    function revokeInBackground(token: string | null | undefined): void {
      // The token is gone from the phone either way, and the server ends an idle session.
      if (token) revokeToken(api, token).catch(() => undefined);
    }

    async function completeSignIn({ token, accountId, email }: Credentials): Promise<void> {
      await tokenStorage.setToken(token);
      await storeSession({ status: 'signedIn', accountId, email }, token);
      verifiedCredentials = null;
    }

    async function replacePhoneData(
      account: Omit<Credentials, 'token'>,
      isDownloading: boolean,
    ): Promise<void> {
      await deviceStorage.erase();
      await bindRecords(repository, account, { isDownloading });
    }

    async function eraseAndSignOut(): Promise<void> {
      await storeSession({ status: 'erasing' }, null);
      await deviceStorage.erase();
      await tokenStorage.deleteToken();
      await storeSession(SIGNED_OUT);
    }

    async function finishDeletion(): Promise<void> {
      try {
        await deleteCloudAccount(api, get().token);
      } catch (error) {
        if (hasApiErrorCode(error, 'unauthorized')) await storeSession({ status: 'expired' }, null);
        // `account_deleted` answers the repeat of a request whose response was lost.
        if (!hasApiErrorCode(error, 'account_deleted')) throw error;
      }
      await eraseAndSignOut();
    }

    async function signIn(email: string, code: string): Promise<BindingConflict | null> {
      if (verifiedCredentials?.email !== email) {
        verifiedCredentials = { ...(await verifyCode(api, { email, code })), email };
      }
      const credentials = verifiedCredentials;
      const plan = await planBinding(repository, api, credentials);
      if (plan.kind === 'bothHaveData' || plan.kind === 'boundToOtherAccount') return plan;
      if (plan.kind === 'upload') await bindRecords(repository, credentials);
      if (plan.kind === 'download') await replacePhoneData(credentials, true);
      await completeSignIn(credentials);
      return null;
    }

    async function resolveConflict(conflict: BindingConflict, choice: BindingChoice): Promise<void> {
      const credentials = verifiedCredentials;
      if (!credentials) throw new Error('resolveConflict() was called without a verified sign-in');
      if (choice === 'erasePhone') {
        await replacePhoneData(credentials, conflict.kind === 'bothHaveData' || conflict.hasCloudData);
      } else if (conflict.kind === 'bothHaveData' && conflict.canCombine) {
        await bindRecords(repository, credentials, { combineWith: conflict });
      } else {
        throw new Error(`Cannot combine: conflict of kind ${conflict.kind} does not allow it`);
      }
      await completeSignIn(credentials);
    }

    async function signOut(phoneCopy: 'keep' | 'erase'): Promise<void> {
      const { status, token } = get();
      if (phoneCopy === 'erase') {
        await eraseAndSignOut();
      } else {
        if (status === 'accountDeleted') await unbindRecords(repository);
        await storeSession(SIGNED_OUT, null);
        await tokenStorage.deleteToken();
      }
      revokeInBackground(token);
    }

    return {
      ...SIGNED_OUT,
      status: 'loading',
      token: null,
      isInterrupted: false,

      resume: () =>
        enqueue(async () => {
          if (['loading', 'failed'].includes(get().status)) await loadSession();
          if (get().status === 'deleting') await finishDeletion();
          if (get().status === 'erasing') await eraseAndSignOut();
        }).catch(() => {
          // An unfinished deletion or erase shows in `isInterrupted`, and the next call tries again.
          if (get().status === 'loading') set({ status: 'failed' });
        }),

      requestCode: (email, language) => requestCode(api, { email, language }),
      signIn: (email, code) => enqueue(() => signIn(email, code)),
      resolveConflict: (conflict, choice) => enqueue(() => resolveConflict(conflict, choice)),
      cancelSignIn() {
        void enqueue(async () => {
          revokeInBackground(verifiedCredentials?.token);
          verifiedCredentials = null;
        });
      },
      signOut: (phoneCopy) => enqueue(() => signOut(phoneCopy)),

      requestDeletion: () => queue(() => storeSession({ status: 'deleting' })),

      eraseLocalData: () =>
        enqueue(async () => {
          const { status, accountId, email, token } = get();
          if (status !== 'signedIn' || !accountId || !email) return eraseAndSignOut();
          // Leaving 'signedIn' aborts a running sync, whose cursor belongs to the erased records.
          await storeSession({ status: 'expired' }, null);
          await replacePhoneData({ accountId, email }, true);
          await storeSession({ status: 'signedIn' }, token);
        }),

      async expire(error) {
        if (get().status !== 'signedIn') return;
        const status = error?.code === 'account_deleted' ? 'accountDeleted' : 'expired';
        set({ status, token: null });
        // If the write fails, the next launch gets the same refusal from the server.
        await storeSession({ status }).catch(() => undefined);
      },
    };
  });
}
