import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDatabase, useDeckQuery } from '@/features/cards';
import { usePreferences } from '@/features/preferences';
import { useServices } from '@/lib/device';
import {
  ActionButton,
  Dialog,
  Input,
  Line,
  Notice,
  Page,
  RoundButton,
  Unloaded,
  usePagePadding,
} from '@/shared/components';
import { useAction } from '@/shared/hooks';
import { ChatBubble } from '../components/ChatBubble';
import { ConsentSheet } from '../components/ConsentSheet';
import { RequestStatus } from '../components/RequestStatus';
import { useAiGate } from '../hooks/useAiGate';
import { addMessage, clearChat, readChat, type ChatMessage } from '../lib/chatTable';
import { questionTask } from '../lib/tasks';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 1 };

export function TeacherScreen() {
  const { t } = useTranslation();
  const db = useDatabase();
  const services = useServices();
  const preferences = usePreferences();
  const padding = usePagePadding();
  const gate = useAiGate();
  const chat = useDeckQuery(['chat'], readChat);
  const [typed, setTyped] = useState('');
  const [isAskingToClear, setAskingToClear] = useState(false);
  const messages = chat.data ?? [];
  const last = messages.at(-1);

  const ask = useAction(
    async (question: string, earlier: ChatMessage[], onConsent?: () => Promise<void>) => {
      const answer = await gate.ask(questionTask(question, earlier, preferences), onConsent);
      if (answer) await addMessage(db, services, 'model', answer);
    },
  );
  const clear = useAction(() => clearChat(db).finally(() => setAskingToClear(false)));

  // The question is stored before it is sent, so one that fails is still there to retry.
  const send = () =>
    ask.run(typed.trim(), messages, async () => {
      await addMessage(db, services, 'user', typed.trim());
      setTyped('');
    });
  const retry = () => last && ask.run(last.text, messages.slice(0, -1));

  const status =
    ask.busy || gate.failure ? (
      <RequestStatus gate={gate} onRetry={retry} />
    ) : (
      <ActionButton label={t('common.retry')} onPress={retry} />
    );

  return (
    <Page
      scrolls={false}
      title={t('ai.teacher.title')}
      actions={
        <RoundButton
          glyph="trash-2"
          label={t('ai.teacher.clear')}
          disabled={messages.length === 0 || ask.busy}
          onPress={() => setAskingToClear(true)}
        />
      }
      footer={
        <Line gap="tight">
          <Input
            label={t('ai.teacher.placeholder')}
            placeholder={t('ai.teacher.placeholder')}
            value={typed}
            onChangeText={setTyped}
            multiline
            style={styles.input}
          />
          <RoundButton
            glyph="send"
            emphasis="main"
            label={t('ai.teacher.send')}
            disabled={typed.trim() === '' || ask.busy}
            onPress={send}
          />
        </Line>
      }
      cover={gate.question && <ConsentSheet {...gate.question} />}
    >
      {!chat.data && <Unloaded query={chat} />}
      {chat.data && (
        <FlashList
          data={messages}
          renderItem={({ item }) => <ChatBubble {...item} />}
          keyExtractor={(message) => message.id}
          contentContainerStyle={padding}
          maintainVisibleContentPosition={messages.length > 0 ? FOLLOW_THE_END : undefined}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <Notice glyph="message-circle" title={t('ai.teacher.about')} body={t('ai.caution')} />
          }
          ListFooterComponent={last?.role === 'user' ? status : null}
        />
      )}
      {isAskingToClear && (
        <Dialog
          title={t('ai.teacher.clearTitle')}
          actions={[{ label: t('common.delete'), emphasis: 'danger', onPress: () => clear.run() }]}
          onDismiss={() => setAskingToClear(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 48, maxHeight: 140 },
});
