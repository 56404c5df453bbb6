import React from 'react';
import {postFrom} from '../samples/Apps';
import {EVERYDAY_PRESETS} from '../samples/Presets';
import {AppSelect, Buttons, Card, Form, Labelled} from './Controls';

const KINDS = {
  Ordinary: {},
  Persistent: {isOngoing: true},
  Call: {category: 'call'},
  Withheld: {isRedacted: true},
};

const PostCard = ({phone, play}) => {
  const post = ({packageName, kind, title, text}) =>
    play(() =>
      postFrom(
        phone,
        {packageName},
        {title: title || null, text: text || null, ...KINDS[kind]},
      ),
    );
  return (
    <Card title="Post a notification">
      <Buttons actions={EVERYDAY_PRESETS} play={play} />
      <Form onSubmit={post}>
        <div className="line">
          <AppSelect label="From" state={phone.state} />
          <Labelled label="Type">
            <select name="kind">
              {Object.keys(KINDS).map(kind => (
                <option key={kind}>{kind}</option>
              ))}
            </select>
          </Labelled>
        </div>
        <div className="line">
          <Labelled label="Title">
            <input name="title" />
          </Labelled>
          <Labelled label="Message">
            <input name="text" defaultValue="Hello" />
          </Labelled>
          <button type="submit">Post</button>
        </div>
      </Form>
    </Card>
  );
};

export default PostCard;
