import { useDeckQuery } from '@/features/cards';
import { tagTable } from '@/features/cards/lib';

export const useDeckTags = () => useDeckQuery(['tags'], tagTable.counts).data ?? [];
