import { useRef, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useWriteGuard } from '@/components/business/useSave';
import { IconButton } from '@/components/ui/Button';
import { useDialog } from '@/components/ui/Dialog';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import { AiBlockerNotice } from '@/screens/ai/AiBlockerNotice';
import { LoadStatus } from '@/screens/ai/LoadStatus';
import type { Exchange } from '@/stores/ai/assistantStore';
import { useAiBlocker, useLoadedDocument } from '@/stores/ai/useAi';
import { useStores } from '@/stores/StoresProvider';

import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { StarterQuestions } from './StarterQuestions';

export function AssistantScreen() {
  const t = useText('assistant');
  const { language } = useLocale();
  const { confirm } = useDialog();
  const guardWrite = useWriteGuard();
  const { historyStore, pendingStore, sendQuestion, clearHistory } = useStores().ai.assistant;
  const { status, value: exchanges, load } = useLoadedDocument(historyStore);
  const pendingId = useStore(pendingStore, (state) => state.exchangeId);
  const blocker = useAiBlocker('questions');
  // Kept here so that a lost connection, which hides the composer, does not lose the text.
  const [typedText, setTypedText] = useState('');
  const scrollRef = useRef<ScrollView>(null);
  const hasExchanges = exchanges.length > 0;

  async function submitTypedText() {
    const question = typedText.trim();
    setTypedText('');
    if (!(await guardWrite(sendQuestion(question, language)))) setTypedText(question);
  }

  async function confirmClear() {
    const isConfirmed = await confirm({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await guardWrite(clearHistory());
  }

  function scrollToLatest() {
    if (hasExchanges) scrollRef.current?.scrollToEnd({ animated: false });
  }

  function renderContent() {
    if (status !== 'ready') return <LoadStatus hasFailed={status === 'failed'} onRetry={() => void load()} />;
    if (hasExchanges) {
      const retry = (exchange: Exchange) =>
        void guardWrite(sendQuestion(exchange.question, language, exchange));
      const canRetry = pendingId === null && (blocker === null || blocker === 'quota');
      return (
        <Conversation exchanges={exchanges} pendingId={pendingId} onRetry={canRetry ? retry : undefined} />
      );
    }
    if (blocker) return <AiBlockerNotice feature="assistant" blocker={blocker} />;
    return <StarterQuestions onAsk={(question) => void guardWrite(sendQuestion(question, language))} />;
  }

  function renderFooter() {
    if (status !== 'ready') return null;
    if (blocker) return hasExchanges && <AiBlockerNotice feature="assistant" blocker={blocker} isCompact />;
    return (
      <Composer
        text={typedText}
        onChangeText={setTypedText}
        isBusy={pendingId !== null}
        onSubmit={() => void submitTypedText()}
      />
    );
  }

  const clearButton = hasExchanges && (
    <IconButton
      icon="trash-can-outline"
      accessibilityLabel={t('clear.label')}
      isDisabled={pendingId !== null}
      onPress={() => void confirmClear()}
    />
  );
  return (
    <Screen hasList header={<Header title={t('title')} actions={clearButton} />} footer={renderFooter()}>
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="grow gap-3 px-4 py-2"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        onContentSizeChange={scrollToLatest}
        onLayout={scrollToLatest}
      >
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}
