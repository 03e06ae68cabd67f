import type { Term, Words } from '@/domain/venue/model';
import { fault } from '../fault';

/** `日本語 | English` */
export function bothLanguagesIn(text: string): Words {
  const [ja, en] = text.split('|').map((part) => part.trim());
  return ja && en ? { ja, en } : fault(`"${text}" needs both languages, as 日本語 | English`);
}

/** `日本語 | English | alias, alias` */
export function termIn(id: string, text: string): Term {
  const aliases = text.split('|')[2]?.split(',') ?? [];
  return { id, ...bothLanguagesIn(text), aliases: aliases.map((alias) => alias.trim()) };
}
