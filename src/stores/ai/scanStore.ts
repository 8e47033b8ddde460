import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { requestScan, type ScanResponse } from '@/api/aiCalls';
import { ApiError, hasApiErrorCode } from '@/api/apiError';
import { getDayId } from '@/domain/calendar';
import {
  createScanDraft,
  DOC_TYPES,
  type DocType,
  type SavedInvoice,
  savedInvoiceSchema,
  type ScanDraft,
  scanDraftSchema,
} from '@/domain/scan';
import type { Photo } from '@/services/scan';

import type { CoreStores } from '../createStores';
import { createDocumentStore } from '../documentStore';
import type { AiAccess } from './aiAccess';
import { type AiFailure, getAiFailure, isOutcomeUnknown } from './aiFailure';

const MAX_SAVED_INVOICE_COUNT = 200;

const scanJobSchema = z.object({
  id: z.string(),
  docType: z.enum(DOC_TYPES),
  photo: z.object({ uri: z.string(), width: z.number(), height: z.number() }),
  /** Null until the photo has been read. */
  draft: scanDraftSchema.nullable(),
});

export type ScanJob = z.infer<typeof scanJobSchema>;

export type ScanProgress =
  | { phase: 'idle' }
  | { phase: 'uploading'; fraction: number }
  | { phase: 'reading' }
  | { phase: 'failed'; failure: AiFailure };

const IDLE: ScanProgress = { phase: 'idle' };

/** The one scan in progress. It is stored before the upload, so a restart loses neither its result nor its review. */
export function createScanStores({ api, documents, services }: CoreStores, access: AiAccess) {
  const documentStore = createDocumentStore(documents, {
    key: 'scan',
    schema: z.object({ job: scanJobSchema.nullable(), savedInvoices: z.array(savedInvoiceSchema) }),
    defaultValue: { job: null, savedInvoices: [] },
  });
  const progressStore = createStore<ScanProgress>(() => IDLE);
  let currentRun: AbortController | null = null;

  function stopRun(): void {
    currentRun?.abort();
    progressStore.setState(IDLE, true);
  }
  documents.onErase(stopRun);

  function updateJob(getNewJob: (job: ScanJob | null) => ScanJob | null): Promise<void> {
    return documentStore.getState().update((value) => ({ ...value, job: getNewJob(value.job) }));
  }

  function reportProgress(progress: ScanProgress, signal: AbortSignal): void {
    if (!signal.aborted) progressStore.setState(progress, true);
  }

  async function waitForRows({ id, docType }: ScanJob, signal: AbortSignal): Promise<ScanResponse> {
    reportProgress({ phase: 'reading' }, signal);
    // The server holds each call for up to 12 s, so the loop needs no delay.
    for (;;) {
      const response = await requestScan(api, { id, docType }, { signal });
      if (response) return response;
    }
  }

  async function uploadPhoto(job: ScanJob, signal: AbortSignal): Promise<ScanResponse> {
    access.requireQuota('scans');
    const onProgress = (fraction: number) =>
      reportProgress(fraction < 1 ? { phase: 'uploading', fraction } : { phase: 'reading' }, signal);
    onProgress(0);
    const image = await services.photoEditor.encodePhoto(job.photo).catch((error: unknown) => {
      throw new ApiError('invalid_image', null, String(error));
    });
    const response = await requestScan(
      api,
      { id: job.id, docType: job.docType, image },
      { signal, onProgress },
    );
    return response ?? waitForRows(job, signal);
  }

  function resumeUpload(job: ScanJob, signal: AbortSignal): Promise<ScanResponse> {
    return waitForRows(job, signal).catch((error: unknown) =>
      hasApiErrorCode(error, 'job_not_found') ? uploadPhoto(job, signal) : Promise.reject(error),
    );
  }

  async function runJob(job: ScanJob, fetchRows: typeof uploadPhoto, signal: AbortSignal): Promise<void> {
    try {
      const records = await access.prepareCall();
      const { usage, ...result } = await fetchRows(job, signal);
      access.usageStore.setState({ usage });
      const today = getDayId(services.clock.now(), records.business.country);
      const draft = createScanDraft(records, { ...result, id: job.id, docType: job.docType }, today);
      await updateJob((current) => (current?.id === job.id ? { ...job, draft } : current));
      reportProgress(IDLE, signal);
    } catch (error) {
      reportProgress({ phase: 'failed', failure: getAiFailure(error) }, signal);
    }
  }

  function beginRun(): AbortSignal {
    currentRun?.abort();
    currentRun = new AbortController();
    progressStore.setState({ phase: 'uploading', fraction: 0 }, true);
    return currentRun.signal;
  }

  /** Resolves once the job is stored. `progressStore` follows it from there. */
  async function startScan(docType: DocType, photo: Photo): Promise<void> {
    const job = { id: services.createId(), docType, photo, draft: null };
    const signal = beginRun();
    await updateJob(() => job);
    void runJob(job, uploadPhoto, signal);
  }

  return {
    documentStore,
    progressStore,
    startScan,

    /** Continues a job that failed, or that a restart interrupted. */
    async retryScan(): Promise<void> {
      const { job } = documentStore.getState().value;
      const progress = progressStore.getState();
      if (!job || job.draft) return;
      if (progress.phase === 'failed' && !isOutcomeUnknown(progress.failure)) {
        await startScan(job.docType, job.photo);
      } else {
        void runJob(job, resumeUpload, beginRun());
      }
    },

    updateDraft: (getNewDraft: (draft: ScanDraft) => ScanDraft) =>
      updateJob((job) => (job?.draft ? { ...job, draft: getNewDraft(job.draft) } : job)),

    /** Ends the job, at any stage. Pass `savedInvoice` when its rows were saved. */
    async endScan(savedInvoice: SavedInvoice | null = null): Promise<void> {
      currentRun?.abort();
      await documentStore.getState().update(({ savedInvoices }) => ({
        job: null,
        savedInvoices: savedInvoice
          ? [savedInvoice, ...savedInvoices].slice(0, MAX_SAVED_INVOICE_COUNT)
          : savedInvoices,
      }));
      stopRun();
    },
  };
}
