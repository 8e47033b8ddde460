import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { askQuestion } from '@/api/aiCalls';
import { buildBusinessSummary } from '@/domain/assistant/summary';
import { getDayId } from '@/domain/calendar';
import type { Language } from '@/domain/records';

import type { CoreStores } from '../createStores';
import { createDocumentStore } from '../documentStore';
import type { AiAccess } from './aiAccess';
import { AI_FAILURES, getAiFailure, isOutcomeUnknown } from './aiFailure';

export const MAX_QUESTION_LENGTH = 1000;
// At the longest question and answer, this many stay within a document's size limit.
const MAX_STORED_EXCHANGE_COUNT = 30;
const SENT_EXCHANGE_COUNT = 3;

const exchangeSchema = z.object({
  id: z.string(),
  question: z.string(),
  askedAt: z.number(),
  answer: z.string().nullable(),
  failure: z.enum(AI_FAILURES).nullable(),
});

export type Exchange = z.infer<typeof exchangeSchema>;

export function createAssistantStores(
  { api, documents, recordStore, services, getCosting }: CoreStores,
  access: AiAccess,
) {
  const historyStore = createDocumentStore<Exchange[]>(documents, {
    key: 'assistantHistory',
    schema: z.array(exchangeSchema),
    defaultValue: [],
  });
  /** An unanswered exchange with any other id has failed or was interrupted. */
  const pendingStore = createStore<{ exchangeId: string | null }>(() => ({ exchangeId: null }));

  async function fetchAnswer(
    { id, question }: Exchange,
    language: Language,
    isRepeat: boolean,
  ): Promise<string> {
    await recordStore.getState().loadAllMonths();
    const records = await access.prepareCall();
    // A repeat may be the very question that used the last of the quota.
    if (!isRepeat) access.requireQuota('questions');
    const history = historyStore
      .getState()
      .value.flatMap((other) =>
        other.answer === null ? [] : { question: other.question, answer: other.answer },
      )
      .slice(-SENT_EXCHANGE_COUNT);
    const summary = buildBusinessSummary(
      getCosting(records),
      [question, ...history.map((other) => other.question).reverse()],
      getDayId(services.clock.now(), records.business.country),
    );
    const { answer, usage } = await askQuestion(api, { id, question, language, summary, history });
    access.usageStore.setState({ usage });
    return answer;
  }

  /** Appends a question, in place of `failed` if it is a retry. Rejects only if the history cannot be written. */
  async function sendQuestion(question: string, language: Language, failed?: Exchange): Promise<void> {
    if (pendingStore.getState().exchangeId !== null) return;
    const isRepeat = failed !== undefined && isOutcomeUnknown(failed.failure);
    const id = isRepeat ? failed.id : services.createId();
    const exchange = { id, question, askedAt: services.clock.now(), answer: null, failure: null };
    const { update } = historyStore.getState();
    pendingStore.setState({ exchangeId: id });
    try {
      await update((history) =>
        [...history.filter((other) => other.id !== failed?.id), exchange].slice(-MAX_STORED_EXCHANGE_COUNT),
      );
      const outcome = await fetchAnswer(exchange, language, isRepeat).then(
        (answer) => ({ answer }),
        (error: unknown) => ({ failure: getAiFailure(error) }),
      );
      await update((history) => history.map((other) => (other.id === id ? { ...other, ...outcome } : other)));
    } finally {
      pendingStore.setState({ exchangeId: null });
    }
  }

  return {
    historyStore,
    pendingStore,
    sendQuestion,
    clearHistory: () => historyStore.getState().update(() => []),
  };
}
