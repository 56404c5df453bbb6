import React, {useState} from 'react';
import {useSelector} from 'react-redux';
import RadioGroup from '../../components/RadioGroup';
import {selectAppsByPackage} from '../../store/phone/Apps';
import {nameApps} from '../../wording/Rules';
import AppsDialog from '../common/AppsDialog';

/** Chooses where a keyword applies: in `packages` or, for null, in all apps. */
const KeywordApps = ({packages, note, onChange}) => {
  const apps = useSelector(selectAppsByPackage);
  const [isChoosing, setIsChoosing] = useState(false);
  const absent = (packages ?? [])
    .filter(packageName => !apps.has(packageName))
    .map(packageName => ({
      packageName,
      label: packageName,
      detail: 'Not installed',
    }));
  return (
    <>
      <RadioGroup
        title="Where"
        note={note}
        options={[
          {value: false, label: 'All apps'},
          {
            value: true,
            label: 'Chosen apps',
            detail: packages && nameApps(packages, apps),
          },
        ]}
        value={packages !== null}
        onChange={isChosen => (isChosen ? setIsChoosing(true) : onChange(null))}
      />
      {isChoosing && (
        <AppsDialog
          title="Choose apps"
          apps={[...apps.values(), ...absent]}
          initial={packages ?? []}
          onDone={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

export default React.memo(KeywordApps);
