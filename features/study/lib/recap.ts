import { GRADES, type Card } from '@/features/cards/lib';
import type { Answer } from './grading';

// A card that was open for longer than this was put down, not studied.
const MAX_SECONDS_A_CARD = 300;

const distinctCards = (answers: Answer[]): Card[] => [
  ...new Map(answers.map(({ card }) => [card.id, card])).values(),
];

export function recapOf(answers: Answer[], startedAt: Date) {
  const secondsOn = (answer: Answer, index: number) => {
    const shownAt = answers[index - 1]?.at ?? startedAt;
    const seconds = (answer.at.getTime() - shownAt.getTime()) / 1000;
    return Math.min(Math.max(seconds, 0), MAX_SECONDS_A_CARD);
  };

  return {
    grades: GRADES.map((grade) => ({
      grade,
      count: answers.filter((answer) => answer.grade === grade).length,
    })),
    seconds: Math.round(answers.map(secondsOn).reduce((sum, seconds) => sum + seconds, 0)),
    cardCount: distinctCards(answers).length,
    missed: distinctCards(answers.filter((answer) => answer.grade === 'again')),
  };
}
