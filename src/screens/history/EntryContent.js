import React from 'react';
import {View} from 'react-native';
import Card from '../../components/Card';
import Highlighted from '../../components/Highlighted';
import Label from '../../components/Label';
import {textsOf} from '../../rules/Events';
import {highlight} from '../../rules/Highlights';
import {bodyOf} from '../../wording/Entries';

const EntryContent = ({entry, search}) => {
  const show = (text, props, key) => (
    <Highlighted
      key={key}
      selectable
      parts={highlight(text ?? '', {text: search})}
      {...props}
    />
  );
  return (
    <Card>
      {show(entry.title, {kind: 'headline'})}
      {bodyOf(entry).map((text, i) => show(text, {}, i))}
      {entry.messages.map(({sender, text}, i) => (
        <View key={i}>
          {show(sender, {kind: 'label', color: 'primary'})}
          {show(text)}
        </View>
      ))}
      {show(entry.subText, {kind: 'detail', color: 'muted'})}
      {!textsOf(entry).some(Boolean) && (
        <Label color="muted">This notification had no text.</Label>
      )}
    </Card>
  );
};

export default React.memo(EntryContent);
