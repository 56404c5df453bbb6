import React from 'react';
import Button from '../../components/Button';
import useAction from '../../hooks/useAction';
import {openEntry} from '../../store/phone/Phone';
import shared from '../../Styles';

const OpenButton = ({entry}) => {
  const act = useAction();
  return (
    <Button
      tone="primary"
      icon="open-in-new"
      label="Open"
      onPress={() => act(openEntry(entry))}
      style={shared.grow}
    />
  );
};

export default React.memo(OpenButton);
