import React, {useState} from 'react';
import {createBusyPhone} from '../samples/BusyPhone';
import {Buttons, Card, Labelled} from './Controls';

// The sample lines come round again, so a number tells them from doubles.
let count = 0;
const busy = createBusyPhone({
  seed: 'panel',
  startsWith: 0,
  rewrite: text => `${text} (${(count += 1)})`,
});

const ChatCard = ({play}) => {
  const [index, setIndex] = useState(0);
  const [text, setText] = useState('');
  const chat = busy.chats[index];

  const send =
    (toPosts, times = 1) =>
    async phone => {
      for (let i = 0; i < times; i += 1) {
        toPosts(phone.clock.now()).forEach(phone.post);
        await phone.finishWork();
      }
      setText('');
    };
  const actions = {
    'Next message': send(now => busy.say(chat, now, text || undefined)),
    '40 messages': send(now => busy.say(chat, now), 40),
    Reply: send(now => busy.reply(chat, now, text || undefined)),
    'Post again unchanged': send(now => busy.repost(chat, now)),
    'Swipe away': phone => phone.dismiss(busy.repost(chat)[0]?.key),
    '100 from all apps': send(busy.next, 100),
  };

  return (
    <Card title="A busy phone">
      <div className="line">
        <Labelled label="Chat">
          <select value={index} onChange={({target}) => setIndex(target.value)}>
            {busy.chats.map(({name}, i) => (
              <option key={name} value={i}>
                {name}
              </option>
            ))}
          </select>
        </Labelled>
        <Labelled label="Says (optional)">
          <input value={text} onChange={({target}) => setText(target.value)} />
        </Labelled>
      </div>
      <Buttons actions={actions} play={play} />
    </Card>
  );
};

export default ChatCard;
