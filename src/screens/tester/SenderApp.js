import React, {useState} from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import {selectApps} from '../../store/phone/Apps';
import AppListDialog from '../common/AppListDialog';
import PackageIcon from '../common/PackageIcon';

const SenderApp = ({app, onChange, children}) => {
  const apps = useSelector(selectApps);
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = packageName => {
    setIsChoosing(false);
    onChange(apps.find(each => each.packageName === packageName));
  };
  return (
    <>
      <Group>
        <LinkRow
          leading={
            <PackageIcon packageName={app.packageName} label={app.label} />
          }
          title={app.label}
          detail="Choose another app"
          onPress={() => setIsChoosing(true)}
        />
        {children}
      </Group>
      {isChoosing && (
        <AppListDialog
          title="Choose an app"
          apps={apps}
          isChosen={name => name === app.packageName}
          onChoose={choose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

export default React.memo(SenderApp);
