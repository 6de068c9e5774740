import type { PushKind } from '../_shared/pushSender.ts';

/** What private.push_subject found. Each kind has only the fields that it needs. */
export interface Subject {
  id: string;
  place: string;
  places: number;
  dish: string;
  verdict: keyof typeof VERDICTS | null;
  message: string;
  isReply: boolean;
  emoji: keyof typeof REACTIONS;
}

const VERDICTS = { gem: 'A gem', disappointment: 'A disappointment' };
const REACTIONS = { yum: 'Yum', want: 'Want', wow: 'Wow' };

const mealOf = ({ verdict, dish }: Subject) => [verdict && VERDICTS[verdict], dish].filter(Boolean).join(': ');

export function wordPush(kind: PushKind, actor: string, subject: Subject): { title: string; body: string } {
  const { place, places, dish, message } = subject;
  switch (kind) {
    case 'friendPost':
      return { title: `${actor} ate at ${place}`, body: mealOf(subject) };
    case 'follower':
      return { title: `${actor} started following you`, body: 'They can see the meals that you share.' };
    case 'reaction':
      return { title: `${actor} said ${REACTIONS[subject.emoji]}`, body: dish ? `${dish} at ${place}` : place };
    case 'recommendation':
      if (subject.isReply) return { title: `${actor} tried ${place}`, body: mealOf(subject) || message };
      return {
        title: `${actor} recommends ${places > 1 ? `${places} places` : place}`,
        body: message || mealOf(subject) || 'Have a look in your Inbox.',
      };
  }
}
