import {MINUTE} from '../Constants';
import {isStatus} from '../rules/Entries';
import {messageLine} from '../rules/Events';
import {formatNumber} from './Counts';

/** An entry's paragraphs, without a short text that a longer one repeats. */
export const bodyOf = ({text, bigText, lines, messages}) => {
  const isRepeated = [bigText, ...lines, ...messages.map(messageLine)].some(
    other => other?.includes(text),
  );
  return [!isRepeated && text, bigText, ...lines].filter(Boolean);
};

export const toPlainText = entry =>
  [
    entry.title,
    ...bodyOf(entry),
    ...entry.messages.map(messageLine),
    entry.subText,
  ]
    .filter(Boolean)
    .join('\n');

/** What is out of the ordinary about an entry, as `{icon, title, detail}`. */
export const listFacts = (entry, formats) =>
  [
    entry.isNotRemoved && {
      icon: 'error-outline',
      title: 'It could not be removed',
      detail: 'Android kept it in the shade. It is saved here all the same.',
    },
    entry.repeatCount > 1 && {
      icon: 'repeat',
      title: `${isStatus(entry) ? 'Updated' : 'Seen'} ${formatNumber(entry.repeatCount)} times`,
      detail: `First at ${formats.moment(entry.postedAt)}, last at ${formats.moment(entry.lastPostedAt)}`,
    },
    entry.hiddenAt - entry.lastPostedAt > MINUTE && {
      icon: 'schedule',
      title: `Hidden at ${formats.moment(entry.hiddenAt)}`,
      detail: 'It arrived while Feltbell was not connected.',
    },
    entry.returnsAt !== null && {
      icon: 'snooze',
      title: `Snoozed until ${formats.moment(entry.returnsAt)}`,
      detail: 'Android posts it again then, unless its app withdraws it.',
    },
    entry.isCut && {
      icon: 'content-cut',
      title: 'Shortened',
      detail: 'It was too long to keep in full.',
    },
  ].filter(Boolean);
