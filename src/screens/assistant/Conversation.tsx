import { Fragment, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/accessibility';
import { Banner } from '@/components/ui/Banner';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { Exchange } from '@/stores/ai/assistantStore';
import { useTheme } from '@/theme/ThemeProvider';

interface ConversationProps {
  exchanges: readonly Exchange[];
  pendingId: string | null;
  /** Omitted while no question can be sent. */
  onRetry?: (exchange: Exchange) => void;
}

/** `answer` is null while it is on its way. */
function AnswerBubble({ answer }: { answer: string | null }) {
  const t = useText('assistant');
  const format = useFormat();
  const { colors } = useTheme();
  // An answer from the stored history is not news.
  const [wasAwaited] = useState(answer === null);
  useAnnouncement(wasAwaited ? (answer ?? t('thinking')) : undefined);
  return (
    <View className="flex-row items-start gap-2 pe-6">
      <IconCircle name="creation" size={32} />
      <View className="shrink flex-row items-center gap-2 rounded-card bg-card px-4 py-3">
        {answer === null && <ActivityIndicator color={colors.primary} />}
        <Text selectable color={answer === null ? 'secondary' : 'text'} className="shrink">
          {answer === null ? t('thinking') : answer.split('\n').map(format.isolate).join('\n')}
        </Text>
      </View>
    </View>
  );
}

export function Conversation({ exchanges, pendingId, onRetry }: ConversationProps) {
  const t = useText('assistant');
  const tCommon = useText('common');
  const format = useFormat();
  const dates = exchanges.map((exchange) => format.date(exchange.askedAt));
  return (
    <>
      {exchanges.map((exchange, index) => {
        const failure = exchange.failure ?? 'connection';
        return (
          <Fragment key={exchange.id}>
            {dates[index] !== dates[index - 1] && (
              <Text variant="footnote" color="secondary" align="center">
                {dates[index]}
              </Text>
            )}
            <View className="max-w-[85%] self-end rounded-card bg-primary px-4 py-3">
              <Text selectable color="on-primary">
                {format.isolate(exchange.question)}
              </Text>
            </View>
            {exchange.answer !== null || exchange.id === pendingId ? (
              <AnswerBubble answer={exchange.answer} />
            ) : (
              <Banner
                tone="loss"
                title={t(`failures.${failure}.title`)}
                message={t(`failures.${failure}.message`)}
                action={onRetry && { label: tCommon('retry'), onPress: () => onRetry(exchange) }}
              />
            )}
          </Fragment>
        );
      })}
      {pendingId === null && typeof exchanges.at(-1)?.answer === 'string' && (
        <Text variant="footnote" color="secondary" className="ps-10">
          {t('disclaimer')}
        </Text>
      )}
    </>
  );
}
