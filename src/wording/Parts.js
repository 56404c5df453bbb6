import {PART, PART_MODE} from '../Constants';
import {hides} from '../rules/Reach';
import {MODES, PRIORITY_BADGE} from './Rules';

export const PART_KINDS = {
  [PART.CHAT]: {
    title: 'Chats',
    noun: 'chat',
    icon: 'chat-bubble-outline',
    name: label => `The chat “${label}”`,
  },
  [PART.CHANNEL]: {
    title: 'Categories',
    noun: 'category',
    icon: 'label-outline',
    name: label => `The category “${label}”`,
  },
  [PART.PROFILE]: {
    title: 'Work or cloned copy',
    noun: 'work copy',
    icon: 'work-outline',
    name: () => 'The work copy',
  },
};

export const PART_MODES = {
  [PART_MODE.PRIORITY]: {
    label: 'Priority',
    detail: 'Always notifies',
    badge: PRIORITY_BADGE,
  },
  ...MODES,
};

export const WORK_BADGE = {label: 'Work', icon: 'work-outline', tone: 'soft'};

export const SOUND_NOTE = 'A sound may still start.';

/** What a part with no choice follows, given any `selectWiderChoice`. */
export const nameFollowed = wider =>
  wider ? `its ${PART_KINDS[wider.kind].noun}` : 'the app';

export const describeChoice = (label, mode) =>
  mode
    ? `${label}: ${PART_MODES[mode].label}.${hides(mode) ? ` ${SOUND_NOTE}` : ''}`
    : `${label} no longer has its own rule.`;
