import {PART} from '../Constants';
import {chatIdOf} from './Events';

const COUNTER = /\s*[(（]\p{Nd}{1,3}(?!\p{Nd})[^()（）]*[)）](?=$|:| · )/u;

/** What to call the chat of an event or entry, without its counter or sender. */
export const nameChat = ({conversationTitle, title, messages, appLabel}) => {
  const sender = messages.findLast(message => !message.isOwn)?.sender;
  const name = (conversationTitle ?? title ?? '').replace(COUNTER, '');
  const tail = `: ${sender}`;
  return (
    (name.endsWith(tail) ? name.slice(0, -tail.length) : name) ||
    sender ||
    appLabel
  );
};

// Narrowest first.
const KINDS = [
  {kind: PART.CHAT, idOf: chatIdOf, labelOf: nameChat},
  {
    kind: PART.CHANNEL,
    idOf: item => item.channelId,
    labelOf: item => item.channelName ?? item.channelId,
  },
  {kind: PART.PROFILE, idOf: item => item.profile, labelOf: () => 'Work copy'},
];

/** The parts that an event or entry belongs to, narrowest first. */
export const partsOf = item =>
  KINDS.filter(({idOf}) => idOf(item) !== null).map(
    ({kind, idOf, labelOf}) => ({
      packageName: item.packageName,
      kind,
      id: idOf(item),
      label: labelOf(item),
      ...(kind === PART.CHAT && {
        profile: item.profile,
        channelId: item.channelId,
      }),
    }),
  );

export const keyOfPart = ({packageName, kind, id, profile}) =>
  JSON.stringify({packageName, kind, id, profile});

/** The stored choice for a part. One that names no profile holds in them all. */
export const findChoice = (choices, {packageName, kind, id, profile}) => {
  const fitting = choices.filter(
    choice =>
      choice.id === id &&
      choice.kind === kind &&
      choice.packageName === packageName,
  );
  return (
    fitting.find(choice => choice.profile === profile) ??
    fitting.find(choice => choice.profile === undefined)
  );
};

/** The choice of the narrowest of an event's parts that has one. */
export const findDecidingPart = (choices, event) => {
  const {packageName, profile} = event;
  return KINDS.map(({kind, idOf}) =>
    findChoice(choices, {packageName, kind, id: idOf(event), profile}),
  ).find(Boolean);
};
