import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useServices } from '@/lib/device';
import { useDirection } from '@/lib/i18n';
import { Copy, Pane } from '@/shared/components';
import { corner, lettering, space, useScheme } from '@/theme';
import type { ChatMessage } from '../lib/chatTable';

// The library's default parser would turn the "--" of a neutral tone into a dash.
const PARSER = MarkdownIt({ typographer: false });
// Loading an image would be a network call that the learner didn't start.
const RULES = { image: () => null };

export const ChatBubble = memo(function ChatBubble({ role, text }: ChatMessage) {
  const scheme = useScheme();
  const writingDirection = useDirection();
  const { system } = useServices();

  if (role === 'user') {
    return (
      <View style={[styles.question, { backgroundColor: scheme.lantern }]}>
        <Copy ink="onLantern" selectable style={{ writingDirection: 'auto' }}>
          {text}
        </Copy>
      </View>
    );
  }

  function openIfSecure(url: string) {
    if (/^https:\/\//i.test(url)) system.openLink(url);
    return false;
  }
  const inset = { backgroundColor: scheme.pane, borderColor: scheme.edge };
  const look = {
    body: { ...lettering.body, color: scheme.text },
    textgroup: { writingDirection },
    heading1: lettering.title,
    heading2: lettering.heading,
    heading3: lettering.strong,
    link: { color: scheme.link },
    hr: { backgroundColor: scheme.edge },
    blockquote: inset,
    code_inline: inset,
    code_block: inset,
    fence: inset,
    table: inset,
    tr: inset,
  };
  return (
    <Pane style={styles.answer}>
      <Markdown markdownit={PARSER} rules={RULES} style={look} onLinkPress={openIfSecure}>
        {text}
      </Markdown>
    </Pane>
  );
});

const styles = StyleSheet.create({
  question: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    marginBottom: space.snug,
    padding: space.snug,
    borderRadius: corner.pane,
  },
  answer: { marginBottom: space.snug, paddingVertical: space.tight },
});
