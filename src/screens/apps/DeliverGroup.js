import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useSelector} from 'react-redux';
import ChoiceDialog from '../../components/ChoiceDialog';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import {DELIVER} from '../../Constants';
import useFormats from '../../hooks/useFormats';
import {listensForWords} from '../../rules/Holding';
import {selectRules, selectSettings} from '../../store/Selectors';
import {listNames} from '../../wording/Counts';
import {DELIVERIES, HOLDING_LIMIT} from '../../wording/Rules';

const DeliverGroup = ({packageName, value, onChange}) => {
  const navigation = useNavigation();
  const formats = useFormats();
  const {deliveryTimes} = useSelector(selectSettings);
  const holdsChats = useSelector(
    state => !listensForWords(selectRules(state), packageName),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const times = listNames(deliveryTimes.map(formats.minute), Infinity);
  const options = DELIVERIES.map(option =>
    option.value === DELIVER.TIMES ? {...option, detail: times} : option,
  );
  const note = `${HOLDING_LIMIT}.${holdsChats ? '' : ' Its chats are not held, so that always-allow words get through.'}`;
  return (
    <Group note={value !== DELIVER.NOW && note}>
      <LinkRow
        icon="schedule-send"
        title="Deliver"
        detail={options.find(option => option.value === value).label}
        onPress={() => setIsChoosing(true)}
      />
      {value === DELIVER.TIMES && (
        <LinkRow
          icon="schedule"
          title="Delivery times"
          detail={times}
          onPress={() => navigation.navigate('DeliveryTimes')}
        />
      )}
      {isChoosing && (
        <ChoiceDialog
          title="Deliver"
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Group>
  );
};

export default React.memo(DeliverGroup);
