import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {View} from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Section from '../../components/Section';
import Tile from '../../components/Tile';
import useAction from '../../hooks/useAction';
import useSession from '../../hooks/useSession';
import {startFocus} from '../../store/edits/Sessions';
import {selectFocus} from '../../store/Selectors';
import shared from '../../Styles';
import FocusLengthDialog from './FocusLengthDialog';

const LENGTHS = [
  {minutes: 25, label: '25 min', icon: 'timelapse'},
  {minutes: 60, label: '1 h', icon: 'hourglass-top'},
  {minutes: null, label: 'Until stopped', icon: 'all-inclusive'},
];

const FocusButtons = () => {
  const act = useAction();
  const navigation = useNavigation();
  const focus = useSession(selectFocus);
  const [isAsking, setIsAsking] = useState(false);
  const showFocus = () => {
    setIsAsking(false);
    navigation.navigate('Focus');
  };
  const start = async minutes =>
    (await act(startFocus(minutes))) && showFocus();
  return (
    <Section
      title={focus ? 'Restart Focus' : 'Start Focus'}
      action={
        <Button
          label="Other length"
          color="muted"
          onPress={() => setIsAsking(true)}
        />
      }>
      <View style={shared.wrap}>
        {LENGTHS.map(({minutes, label, icon}) => (
          <Tile key={label} onPress={() => start(minutes)}>
            <Icon name={icon} color="primary" />
            <Label kind="label">{label}</Label>
          </Tile>
        ))}
      </View>
      {isAsking && (
        <FocusLengthDialog
          onStarted={showFocus}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Section>
  );
};

export default React.memo(FocusButtons);
