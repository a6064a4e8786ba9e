import { ANSWER_LABELS } from '@/core/copy/labels';
import type { Answer } from '@/core/strikes/dayStatus';
import { boardColors, darkColors } from '@/theme/tokens';

import { SplitFlap } from './SplitFlap';

/** `noneYet`: the list is fresh, but a strike could still be called. `blank`: no answer to show. */
export type FlapAnswer = Answer | 'noneYet' | 'loading' | 'blank';

const NEUTRAL = boardColors.neutralLetter;

const FACES: Record<FlapAnswer, { label: string; lines: string[]; color: string }> = {
  strike: { label: ANSWER_LABELS.strike, lines: ['STRIKE'], color: darkColors.danger },
  noStrike: { label: ANSWER_LABELS.noStrike, lines: ['NO STRIKE'], color: darkColors.success },
  unavailable: { label: ANSWER_LABELS.unavailable, lines: ['DATA', 'UNAVAILABLE'], color: NEUTRAL },
  noneYet: { label: ANSWER_LABELS.noneYet, lines: ['NONE LISTED', 'YET'], color: NEUTRAL },
  loading: { label: 'checking', lines: [''], color: NEUTRAL },
  blank: { label: 'not set', lines: [''], color: NEUTRAL },
};

/** An unavailable answer is still loading while a request that may supply it is in flight. */
export function getFlapAnswer(answer: FlapAnswer, isLoading: boolean): FlapAnswer {
  return answer === 'unavailable' && isLoading ? 'loading' : answer;
}

interface Props {
  /** What the answer is about, for screen readers: "Today". */
  subject: string;
  answer: FlapAnswer;
  isCompact?: boolean;
}

export function AnswerFlaps({ subject, answer, isCompact = false }: Props) {
  const { label, lines, color } = FACES[answer];
  const isTwoLines = lines.length > 1;
  const fullSize = isTwoLines ? 'medium' : 'large';
  return (
    <SplitFlap
      label={`${subject}: ${label}`}
      lines={lines.map((text) => ({ text, color }))}
      columnCount={isTwoLines ? 11 : 9}
      size={isCompact ? 'small' : fullSize}
    />
  );
}
