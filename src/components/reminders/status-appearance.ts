import type { Inspection } from '@/src/api/generated/types.gen';
import type { ReminderStatus } from '@/src/domain/reminder-status';
import type { Tone } from '@/src/theme/tokens';

import type { IconName } from '../ui/Icon';

export const TONE_BY_REMINDER_STATUS: Record<ReminderStatus, Tone> = {
  overdue: 'critical',
  due: 'caution',
  upcoming: 'neutral',
  paused: 'neutral',
};

export const APPEARANCE_BY_RESULT: Record<Inspection['result'], { icon: IconName; tone: Tone }> = {
  pass: { icon: 'check', tone: 'positive' },
  fail: { icon: 'x', tone: 'critical' },
};
