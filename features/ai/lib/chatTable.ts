import { insertRows, type Database, type Sql } from '@/lib/database';
import type { Services } from '@/lib/device';

export type ChatMessage = { id: string; role: 'user' | 'model'; text: string; createdAt: string };

export const readChat = (sql: Sql) =>
  sql.all<ChatMessage>('SELECT * FROM chat_messages ORDER BY rowid');

export function addMessage(
  db: Database,
  { system, clock }: Services,
  role: ChatMessage['role'],
  text: string,
) {
  const message: ChatMessage = {
    id: system.newId(),
    role,
    text,
    createdAt: clock.now().toISOString(),
  };
  return db.transaction((sql) => insertRows(sql, 'INSERT INTO chat_messages', [message]));
}

export const clearChat = (db: Database) =>
  db.transaction((sql) => sql.run('DELETE FROM chat_messages'));
